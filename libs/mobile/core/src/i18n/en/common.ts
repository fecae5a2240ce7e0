export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  loadFailed: "This didn't load",
  launchFailed: "Your archive didn't open",
  launchFailedMessage: '{{reason}} Nothing has been deleted.',
  crashed: 'Snipstow ran into a problem',
  crashedMessage: 'Everything you saved is safe. Restart to carry on.',
  restart: 'Restart',
  tabs: {
    archive: 'Archive',
    reminders: 'Reminders',
    cleanup: 'Cleanup',
    settings: 'Settings',
  },
  relativeDate: {
    today: 'today',
    yesterday: 'yesterday',
    days: '{{count}} days ago',
    weeks: '{{count}} weeks ago',
    months: '{{count}} months ago',
    years: '{{count}} years ago',
  },
} as const;

export const commonErrors = {
  unknown: 'Something went wrong. Please try again.',
  storageFull: 'Your phone is out of space. Free some up, then try again.',
  newerDatabase: 'It was saved by a newer version of Snipstow. Update the app to open it.',
} as const;
