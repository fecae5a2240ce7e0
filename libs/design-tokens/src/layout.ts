export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 10, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const durationsMs = { short: 80, medium: 160, long: 220 } as const;

export const shadows = { raised: '0 8px 20px rgba(15, 23, 42, 0.16)' } as const;

export const DISABLED_OPACITY = 0.4;
