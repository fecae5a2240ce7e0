export const common = {} as const;

export const commonErrors = {
  unknown: 'Something went wrong. Please try again.',
  storageFull: 'Your phone is out of space. Free some up, then try again.',
} as const;
