import { Button } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { useBackupFlow } from './backupFlowContext';

export function RestoreBackupButton(): React.JSX.Element {
  const { t } = useTranslation();
  const flow = useBackupFlow();

  return <Button label={t('backup.restore')} variant="plain" onPress={flow.pickBackup} />;
}
