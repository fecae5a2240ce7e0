export const items = {} as const;

export const itemErrors = {} as const;
