import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useTheme } from '@snipstow/ui';
import { useMemo } from 'react';

/** Screens draw their own bars, so only the color behind transitions matters. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );
}
