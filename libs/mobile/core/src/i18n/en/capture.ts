export const capture = {} as const;

export const captureErrors = {} as const;
