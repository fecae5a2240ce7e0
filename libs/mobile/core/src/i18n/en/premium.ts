export const premium = {} as const;

export const premiumErrors = {} as const;
