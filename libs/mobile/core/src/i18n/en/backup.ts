export const backup = {
  export: 'Export backup',
  lastExported: 'Last exported {{date}}',
  neverExported: 'Not exported yet',
  restore: 'Restore from backup',
  percent: '{{percent}}%',
  size: {
    kilobytes: '{{size}}\u00A0KB',
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
  },
  running: {
    export: { title: 'Packing your backup', message: "Keep Snipstow open until it's ready." },
    open: {
      title: 'Checking the backup',
      message: "You'll see what's in it before anything changes.",
    },
    restore: { title: 'Restoring your things', message: "Keep Snipstow open until it's done." },
  },
  exportCancelled: 'Export cancelled',
  restoreCancelled: 'Restore cancelled. Nothing was changed.',
  exported: {
    sharedTitle: 'Backup exported',
    sharedMessage: 'Check that it arrived, and keep a copy somewhere other than this phone.',
    unsharedTitle: "Your backup isn't saved yet",
    unsharedMessage: 'Choose where to keep it, such as your cloud drive or a computer.',
    summary: '{{items}} · {{size}}',
    share: 'Save or share',
    shareAgain: 'Save another copy',
  },
  preview: {
    title: 'Backup from {{date}}',
    summary: '{{items}} · {{photos}} · {{tags}}',
    photoCount_one: '{{count, number}}\u00A0photo',
    photoCount_other: '{{count, number}}\u00A0photos',
    tagCount_one: '{{count, number}}\u00A0tag',
    tagCount_other: '{{count, number}}\u00A0tags',
    recover: 'Bring back deleted items',
    moreNames: '{{names}} and {{count, number}} more',
    settings: 'Use its settings',
    settingsHint: 'Reminders, cleanup, sorting and appearance',
    mergeHint: 'No item is deleted. Where an item is in both places, the newer version stays.',
    missingImages_one: "1 item's photo is missing from this backup.",
    missingImages_other: "{{count, number}} items' photos are missing from this backup.",
    confirm: 'Restore',
  },
  counts: {
    value: '{{count, number}}',
    addedCount: 'New to this phone',
    updatedCount: 'Newer in the backup',
    recoveredCount: 'Brought back',
    unchangedCount: 'Already here',
  },
  restored: {
    title_one: '1 item restored',
    title_other: '{{count, number}} items restored',
    unchangedTitle: 'Your items are up to date',
    message: 'Your archive is ready.',
    unchangedMessage: 'No items were added or changed.',
    settingsMessage: "The backup's settings are now in use.",
    settingsFailed: "The backup's settings couldn't be saved. Check them in Settings.",
    missingImages_one: '1 item came back without its photo, which was missing from the backup.',
    missingImages_other:
      '{{count, number}} items came back without their photos, which were missing from the backup.',
  },
  failed: {
    export: "The backup wasn't exported",
    open: "This file didn't open",
    restore: "The backup wasn't restored",
    unchanged: 'Nothing in your archive has changed.',
    chooseFile: 'Choose a file',
    insufficientSpace: "There isn't enough space on your phone. Free up {{size}}, then try again.",
    invalidField:
      "The backup's manifest.json has a missing or invalid value at {{fieldPath}}. Correct it, or use the original backup.",
  },
  csv: {
    columns: {
      name: 'Name',
      location: 'Location',
      tags: 'Tags',
      note: 'Note',
      expiryDate: 'Expiry date',
      isContainer: 'Container',
      status: 'Status',
      createdAt: 'Added',
      lastSeenAt: 'Last seen',
      photoPath: 'Photo',
    },
    yes: 'Yes',
    no: 'No',
    active: 'Active',
    discarded: 'Discarded',
  },
} as const;

export const backupErrors = {
  zipCorrupt:
    "It's incomplete, damaged, locked with a password or not a zip file. Download or copy the backup again.",
  zipUnsafePath: 'It holds a file that would land outside its own folder. Use the original backup.',
  zipBackslashPath:
    'It was zipped with backslashes in its file names. Zip the folder again with File Explorer or Finder.',
  backupNotRecognized:
    "It isn't a Snipstow backup. Look for a zip whose name starts with “Snipstow”.",
  backupAmbiguous:
    "It holds more than one manifest.json, so it isn't a single Snipstow backup. Zip each backup by itself.",
  backupNewerFormat: 'It was made by a newer version of Snipstow. Update the app, then try again.',
  backupTooManyItems: 'A backup can hold up to 100,000 items, and this one has more.',
  backupUnsafeImagePath:
    "One of its items points to a file that isn't a photo in the backup's images folder. Use the original backup.",
  manifestTooLarge: 'Its item list, manifest.json, is over the limit of 200 MB.',
  manifestUnreadable:
    "Its item list, manifest.json, can't be read. If you edited it, check that it's valid JSON, saved as UTF-8.",
} as const;
