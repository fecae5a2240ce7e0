export const capture = {
  camera: {
    close: 'Close camera',
    shutter: 'Take photo',
    library: 'Choose from library',
    destination: 'Into {{name}}',
    topLevelDestination: 'Into Archive',
    flash: { off: 'Flash off', auto: 'Flash automatic', on: 'Flash on' },
    autoFlashBadge: 'A',
    modes: { single: 'One item', batch: 'Many items' },
  },
  cameraProblems: {
    denied: {
      title: 'The camera is turned off',
      message:
        'Snipstow uses it to photograph your things. Turn it on in Settings, or pick a photo you already have.',
    },
    unavailable: {
      title: 'No camera found',
      message: 'You can still add things with photos you already have.',
    },
    failed: {
      title: "The camera isn't responding",
      message: 'Another app may be using it. Try again, or pick a photo you already have.',
    },
    openSettings: 'Open Settings',
  },
  review: {
    title: 'Review',
    processing: 'Cutting out…',
    cutoutPreview: 'Cutout preview',
    cropPreview: 'Full photo preview',
    saveAsItems: 'Save as {{count}} items',
    subject: 'Item {{number}}',
    saveItems_zero: 'Choose an item',
    saveItems_one: 'Save {{count}} item',
    saveItems_other: 'Save {{count}} items',
    retake: 'Retake',
    continue: 'Continue',
    errorTitle: "Couldn't use this photo",
    tryAnotherPhoto: 'Try another photo',
  },
  styles: { cutout: 'Use cutout', crop: 'Use full photo' },
  fallbackReasons: {
    noSubject: 'No clear subject found — using full photo',
    cutoutUnsupported: "This phone can't make cutouts — using full photo",
    cutoutModelDownloading: 'The cutout tool is still downloading — using full photo',
    cutoutFailed: "The cutout didn't work this time — using full photo",
  },
  newItem: { title: 'New item' },
  photo: {
    change: 'Change photo',
    add: 'Add photo',
    take: 'Take a new photo',
  },
  batch: {
    hint: 'Each photo saves an item',
    done: 'Done · {{count}}',
    progress: 'Saving {{number}} of {{count}}',
    entry: 'Photo {{number}}',
    entryWithStatus: 'Photo {{number}}, {{status}}',
    statuses: {
      queued: 'saving',
      saved: 'saved',
      failed: 'not saved yet',
      rejected: "can't be used",
    },
    remove: 'Remove',
    holdsItems_one: 'This holds {{count}} item, which moves up one level if you remove it.',
    holdsItems_other: 'This holds {{count}} items, which move up one level if you remove it.',
    notSaved: "A photo wasn't saved. {{message}}",
  },
  naming: {
    title: 'Name {{number}} of {{count}}',
    namePlaceholder: 'What is it?',
    wholeBatch_one: 'For this item',
    wholeBatch_other: 'For all {{count}} items',
    skip: 'Skip',
    previous: 'Previous',
    next: 'Next',
    finish: 'Finish',
  },
} as const;

export const captureErrors = {
  photoUnreadable: "This photo can't be read. It may be damaged or not fully downloaded.",
  photoTooLarge: 'This photo is too large. The limit is 50 megapixels and 50 MB.',
  tooManyPhotos: "That's too many at once. Choose up to 50 photos.",
} as const;
