export const settings = {
  sections: {
    maintenance: 'Reminders and cleanup',
    archive: 'Your archive',
    app: 'App',
  },
  leadDays: {
    title: 'Remind me',
    explanation:
      "How long before its expiry date a new item reminds you. Items you've already saved keep their own setting.",
  },
  attention: {
    title: 'Needs attention from',
    explanation:
      'Every item gets a score from 0 to 100. From this score up, it counts in the badge on your Archive.',
    score: 'Score {{threshold}}',
    decrement: 'Lower the score',
    increment: 'Raise the score',
    count_zero: 'Nothing needs attention',
    count_one: '{{count, number}} item needs attention',
    count_other: '{{count, number}} items need attention',
    termsTitle: 'What adds to the score',
    terms: {
      unseen: { title: 'Every 3 days unseen', points: '+1, up to 40' },
      expired: { title: 'Expired', points: '+30' },
      expiringSoon: { title: 'Expiring soon', points: '+15' },
      unlabeled: { title: 'No name and no tags', points: '+15' },
      emptyContainer: { title: 'Empty container', points: '+15' },
    },
  },
  keepDiscarded: {
    title: 'Keep discarded items',
    on: 'Kept until you delete them',
    off: 'Deleted when a cleanup ends',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  version: 'Version',
  tags: {
    title: 'Tags',
    emptyTitle: 'No tags yet',
    emptyMessage: 'Add tags when you edit an item, then tidy them up here.',
    edit: 'Edit tag',
    name: 'Tag name',
    mergeHint: "To merge two tags, enter the other tag's name.",
    mergeTargetHint: '“{{name}}” already exists, so the two will be merged.',
    nameRequired: 'Enter a name for this tag.',
    showItems_one: 'Show {{count, number}} item',
    showItems_other: 'Show {{count, number}} items',
    renamed: 'Renamed to “{{name}}”',
    mergeTitle: 'Merge “{{name}}” into “{{targetName}}”?',
    mergeMessage_one:
      "{{count, number}} item will be tagged “{{targetName}}” instead. This can't be undone.",
    mergeMessage_other:
      "{{count, number}} items will be tagged “{{targetName}}” instead. This can't be undone.",
    merge: 'Merge',
    merged: 'Merged into “{{name}}”',
    delete: 'Delete tag',
    deleteTitle: 'Delete the tag “{{name}}”?',
    deleteMessage_one: 'It comes off {{count, number}} item. The item itself stays.',
    deleteMessage_other: 'It comes off {{count, number}} items. The items themselves stay.',
    deleted: 'Deleted the tag “{{name}}”',
  },
  discarded: {
    title: 'Discarded',
    emptyTitle: 'Nothing discarded',
    emptyMessage: {
      on: 'What you discard in Cleanup waits here, in case you change your mind.',
      off: 'Turn on “Keep discarded items” in Settings to hold on to what you clear out.',
    },
    explanation:
      'A restored item goes back where it was, or to the top level if that container is gone.',
    restore: 'Restore',
    restoreItem: 'Restore {{name}}',
    deleteItem: 'Delete {{name}}',
    restoreAll: 'Restore all',
    deleteAll: 'Delete all',
    restored_one: 'Restored {{count, number}} item',
    restored_other: 'Restored {{count, number}} items',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your things are your business',
    topics: {
      collection: {
        title: 'No account, no tracking',
        text: 'Snipstow has no accounts, ads, analytics or server of its own. The app sends its developer nothing.',
      },
      storage: {
        title: 'Stored on this phone',
        text: "Your items and photos are kept in Snipstow's own storage. It sends them elsewhere only when you export a backup or turn on sync.",
      },
      photos: {
        title: 'Cut out on this phone',
        text: 'No photo is uploaded to make a cutout. Snipstow saves a new copy of each photo, without its location or camera details.',
      },
      mlKit: {
        title: "Google's cutout model",
        text: "Google Play services downloads ML Kit, which makes the cutouts. ML Kit is built to report device details and usage figures to Google, but not photos. Snipstow turns off the part that uploads them. It can't control what Play services itself records.",
      },
      permissions: {
        title: 'Camera, photos and reminders',
        text: "The camera is used only to photograph your things. From your library, Snipstow receives only the photos you pick. Reminders are scheduled on this phone, and can show an item's name on the lock screen.",
      },
      sync: {
        title: 'Sync uses your own {{cloudName}}',
        text: "With Premium and sync turned on, your items and photos are copied to your {{cloudName}}. Snipstow's developer can't see them. Turning sync off leaves that copy there.",
      },
      backups: {
        title: 'Backups are up to you',
        text: 'Snipstow asks your phone to leave the archive out of its automatic backups, so export one before you change phones or remove the app. The zip has no password: anyone who has it can open it.',
      },
      deletion: {
        title: 'When you delete an item',
        text: 'Its name, note and tags are removed from this phone at once. Its photos go too, after the next sync if sync is on. What was already synced can stay in your {{cloudName}} for 30 days or longer, and backups you exported earlier still hold the item.',
      },
    },
  },
} as const;
