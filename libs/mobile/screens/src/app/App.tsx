import { ServicesContext, type Services } from '@snipstow/core';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { AppStateProvider } from './AppStateProvider';
import { AppThemeProvider } from './AppThemeProvider';
import { CrashScreen } from './CrashScreen';
import { LaunchGate } from './LaunchGate';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): React.JSX.Element {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={services.i18n}>
              <AppThemeProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => services.logger.logError('Rendering failed', error)}
                >
                  <AppStateProvider>
                    <LaunchGate>
                      <AppContent />
                    </LaunchGate>
                  </AppStateProvider>
                </ErrorBoundary>
              </AppThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
