import { colorsByScheme, type Colors, type ColorScheme } from '@snipstow/design-tokens';
import { createContext, useContext, type ReactNode } from 'react';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES = {
  light: { colorScheme: 'light', colors: colorsByScheme.light },
  dark: { colorScheme: 'dark', colors: colorsByScheme.dark },
} satisfies Record<ColorScheme, Theme>;

const ThemeContext = createContext<Theme | null>(null);

export interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): React.JSX.Element {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
