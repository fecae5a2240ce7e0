export const sync = {
  title: 'Sync with {{provider}}',
  providers: { iCloud: 'iCloud', googleDrive: 'Google Drive' },
  scope: {
    iCloud: 'iPhones sync with iPhones, not with Android',
    googleDrive: 'Android phones sync with Android, not with iPhones',
  },
  premiumOnly: 'Premium',
  syncNow: 'Sync now',
  syncing: 'Syncing…',
  progressLabel: 'Sync progress',
  progress: {
    upload: 'Uploading {{completedCount, number}} of {{totalCount, number}}',
    download: 'Downloading {{completedCount, number}} of {{totalCount, number}}',
  },
  synced: {
    justNow: 'Synced just now',
    minutes: 'Synced {{count}} min ago',
    hours: 'Synced {{count}} hr ago',
    date: 'Synced {{relativeDate}}',
  },
  pendingChanges_one: '{{count, number}} change is waiting',
  pendingChanges_other: '{{count, number}} changes are waiting',
  failures: {
    offline: 'Offline — will sync',
    signedOut: 'Cloud account not signed in',
    rateLimited: '{{provider}} is busy — will sync',
    quotaExceeded: '{{provider}} storage is full',
    storageFull: 'Your phone is out of space',
    refused: '{{provider}} refused to sync',
    newerFormat: 'Update Snipstow to keep syncing',
    accountChanged: 'Paused — your account changed',
    cloudDataErased: 'Off — your cloud copy was erased',
    unknown: "Sync didn't finish — will try again",
  },
  advice: {
    quotaExceeded: 'Free up space in {{provider}}. Your changes are safe on this phone.',
    storageFull: 'Free up space on this phone to get the rest of your archive.',
    refused: 'Check that Snipstow may use {{provider}}. Your changes are safe on this phone.',
    newerFormat: 'Another phone has a newer version. Your changes are safe on this one.',
  },
  signIn: {
    title: 'Sign in to {{provider}}',
    iCloud: 'In the Settings app, tap your Apple Account at the top',
    googleDrive: "Snipstow can't see your other Drive files",
  },
  review: 'Choose what happens next',
  reviewHint: 'Nothing is uploaded until you do',
  notNow: 'Not now',
  prompts: {
    accountChanged: {
      notice: 'Your {{provider}} account changed. Check sync in Settings.',
      title: 'Sync with this account?',
      message:
        'This phone now uses a different {{provider}} account. Syncing uploads all your items and photos to it, and adds any it already has to this phone.',
      approve: 'Sync with this account',
      decline: 'Turn sync off',
    },
    cloudDataErased: {
      notice: 'Your copy in {{provider}} was erased. Check sync in Settings.',
      title: 'Upload your archive again?',
      message:
        "Snipstow's data was erased from {{provider}}, so sync turned off. All your items and photos are still on this phone.",
      approve: 'Upload again',
      decline: 'Keep sync off',
    },
  },
  skipped: {
    title_one: '{{count, number}} change was skipped',
    title_other: '{{count, number}} changes were skipped',
    hint: 'See which, and why',
    message:
      "These changes from another phone couldn't be used here. To send one again, edit the item on that phone, and replace its photo if it's missing.",
    unknownItem: 'Unknown item',
    reasons: {
      malformed: "Its data couldn't be read",
      missingImage: "Its photo isn't in {{provider}} yet",
    },
    more: 'And {{count, number}} more',
    dismiss: 'Dismiss unreadable changes',
  },
} as const;
