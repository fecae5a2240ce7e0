import { useSetting, useToday } from '@snipstow/core';
import { toLocalDate } from '@snipstow/domain';
import { ListRow } from '@snipstow/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../format/dates';
import { useBackupFlow } from './backupFlowContext';

export function BackupRows(): React.JSX.Element {
  const { t } = useTranslation();
  const flow = useBackupFlow();
  const today = useToday();
  const lastExportedAt = useSetting('lastExportedAt');
  const exportStatus =
    lastExportedAt === null
      ? t('backup.neverExported')
      : t('backup.lastExported', { date: formatShortDate(toLocalDate(lastExportedAt), today) });

  return (
    <>
      <ListRow
        icon={Share}
        title={t('backup.export')}
        subtitle={exportStatus}
        hasChevron
        onPress={flow.startExport}
      />
      <ListRow
        icon={ArchiveRestore}
        title={t('backup.restore')}
        hasChevron
        onPress={flow.pickBackup}
      />
    </>
  );
}
