export const organize = {} as const;
