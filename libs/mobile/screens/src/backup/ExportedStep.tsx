import type { BackupFlow, ExportedBackup } from '@snipstow/feature-backup';
import { Button, ListGroup, ListRow } from '@snipstow/ui';
import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { formatByteCount } from './formatByteCount';
import { StepHeading } from './StepHeading';
import { StepIllustration } from './StepIllustration';

export interface ExportedStepProps {
  flow: BackupFlow;
  backup: ExportedBackup;
  /** False if the user dismissed the share sheet. */
  isShared: boolean;
}

export function ExportedStep({ flow, backup, isShared }: ExportedStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const status = isShared ? 'shared' : 'unshared';
  const summary = t('backup.exported.summary', {
    items: t('items.count', { count: backup.itemCount }),
    size: formatByteCount(t, backup.byteCount),
  });

  return (
    <>
      <StepIllustration icon={isShared ? Check : Share} tone={isShared ? 'success' : 'warning'} />
      <StepHeading
        title={t(`backup.exported.${status}Title`)}
        message={t(`backup.exported.${status}Message`)}
      />
      <ListGroup>
        <ListRow icon={FileArchive} title={backup.fileName} subtitle={summary} />
      </ListGroup>
      {isShared ? (
        <>
          <Button label={t('common.done')} onPress={flow.closeStep} />
          <Button
            label={t('backup.exported.shareAgain')}
            variant="secondary"
            onPress={flow.shareExport}
          />
        </>
      ) : (
        <>
          <Button icon={Share} label={t('backup.exported.share')} onPress={flow.shareExport} />
          <Button label={t('common.cancel')} variant="secondary" onPress={flow.closeStep} />
        </>
      )}
    </>
  );
}
