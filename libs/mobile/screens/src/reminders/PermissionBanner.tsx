import {
  useEnableNotificationsMutation,
  useNotificationPermissionQuery,
} from '@snipstow/feature-reminders';
import { Banner } from '@snipstow/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

export function PermissionBanner(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { data: permission } = useNotificationPermissionQuery();
  const enableMutation = useEnableNotificationsMutation();

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      message={t('reminders.permissionMissing')}
      action={{ label: t('reminders.turnOn'), onPress: enableMutation.mutate }}
    />
  );
}
