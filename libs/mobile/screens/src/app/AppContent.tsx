import { NavigationContainer } from '@react-navigation/native';
import { startTodayUpdates, useServices } from '@snipstow/core';
import { CaptureProvider } from '@snipstow/feature-capture';
import { useFileCleanupQuery } from '@snipstow/feature-items';
import { SheetProvider } from '@snipstow/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupProvider } from '../backup/BackupProvider';
import { CaptureMonitor } from '../capture/CaptureMonitor';
import { RootNavigator } from '../navigation/RootNavigator';
import { useNavigationTheme } from '../navigation/useNavigationTheme';
import { PremiumHost } from '../premium/PremiumHost';
import { ReminderMonitor } from '../reminders/ReminderMonitor';
import { SnackbarHost } from '../snackbar/SnackbarHost';
import { SyncHost } from '../sync/SyncHost';

/** Everything that needs an open database: the navigator, its overlays and the background work. */
export function AppContent(): React.JSX.Element {
  const { t } = useTranslation();
  const services = useServices();
  const navigationTheme = useNavigationTheme();

  useFileCleanupQuery();
  useEffect(() => startTodayUpdates(services), [services]);

  return (
    <CaptureProvider>
      <SyncHost>
        <NavigationContainer theme={navigationTheme}>
          <SheetProvider closeLabel={t('common.close')} overlay={<SnackbarHost />}>
            <BackupProvider>
              <RootNavigator />
            </BackupProvider>
            <CaptureMonitor />
            <ReminderMonitor />
            <PremiumHost />
          </SheetProvider>
        </NavigationContainer>
      </SyncHost>
    </CaptureProvider>
  );
}
