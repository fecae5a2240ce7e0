const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  fill: '#ECEEF0',
  text: '#0F172A',
  secondaryText: '#5B6B82',
  divider: '#E2E8F0',
  strongDivider: '#CBD5E1',
  chipBorder: '#E2E8F0',
  controlBorder: '#64748B',
  primary: '#0F172A',
  onPrimary: '#FFFFFF',
  link: '#0E7490',
  accentFill: '#A5F3FC',
  dangerText: '#B91C1C',
  dangerFill: '#FEE2E2',
  warningText: '#92400E',
  warningFill: '#FEF3C7',
  successText: '#166534',
  successFill: '#DCFCE7',
  premiumText: '#6D28D9',
  premiumFill: '#EDE9FE',
  destructiveButton: '#DC2626',
  premiumButton: '#7C3AED',
  onColoredButton: '#FFFFFF',
  snackbar: '#0F172A',
  onSnackbar: '#F8FAFC',
  snackbarAction: '#22D3EE',
  outline: '#FFFFFF',
  pressed: 'rgba(100, 116, 139, 0.2)',
  scrim: 'rgba(15, 23, 42, 0.4)',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#030711',
  surface: '#111A2E',
  fill: '#1D283A',
  text: '#E2E8F0',
  secondaryText: '#94A3B8',
  divider: '#1D283A',
  strongDivider: '#334155',
  chipBorder: '#334155',
  controlBorder: '#7F8EA3',
  primary: '#F8FAFC',
  onPrimary: '#020205',
  link: '#22D3EE',
  accentFill: '#155E75',
  dangerText: '#FCA5A5',
  dangerFill: '#450A0A',
  warningText: '#FCD34D',
  warningFill: '#451A03',
  successText: '#86EFAC',
  successFill: '#052E16',
  premiumText: '#C4B5FD',
  premiumFill: '#2E1065',
  destructiveButton: '#DC2626',
  premiumButton: '#7C3AED',
  onColoredButton: '#FFFFFF',
  snackbar: '#2B3A52',
  onSnackbar: '#F8FAFC',
  snackbarAction: '#22D3EE',
  outline: '#FFFFFF',
  pressed: 'rgba(127, 142, 163, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const colorsByScheme = {
  light: lightColors,
  dark: darkColors,
} satisfies Record<ColorScheme, Colors>;

/** Pairs of a fill and the text color that is readable on it. */
export const tones = {
  neutral: { fill: 'fill', text: 'text' },
  accent: { fill: 'accentFill', text: 'text' },
  danger: { fill: 'dangerFill', text: 'dangerText' },
  warning: { fill: 'warningFill', text: 'warningText' },
  success: { fill: 'successFill', text: 'successText' },
  premium: { fill: 'premiumFill', text: 'premiumText' },
} as const satisfies Record<string, { fill: ColorRole; text: ColorRole }>;

export type Tone = keyof typeof tones;
