import { useSetting } from '@snipstow/core';
import { ThemeProvider } from '@snipstow/ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

export function AppThemeProvider({ children }: PropsWithChildren): React.JSX.Element {
  const appearance = useSetting('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  // Native dialogs and pickers follow this override.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
