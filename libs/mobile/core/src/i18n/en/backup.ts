export const backup = {} as const;

export const backupErrors = {} as const;
