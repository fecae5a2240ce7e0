import type { BackupFlow, RestoreResult } from '@snipstow/feature-backup';
import { Banner, Button, ListGroup } from '@snipstow/ui';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { CountRows } from './CountRows';
import { StepHeading } from './StepHeading';
import { StepIllustration } from './StepIllustration';

export interface RestoredStepProps {
  flow: BackupFlow;
  result: RestoreResult;
}

export function RestoredStep({ flow, result }: RestoredStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const { missingImageCount, settingsOutcome } = result;
  const count = result.addedCount + result.updatedCount + result.recoveredCount;
  const title =
    count > 0 ? t('backup.restored.title', { count }) : t('backup.restored.unchangedTitle');
  const message = t(count > 0 ? 'backup.restored.message' : 'backup.restored.unchangedMessage');

  return (
    <>
      <StepIllustration icon={PackageCheck} tone="success" />
      <StepHeading
        title={title}
        message={settingsOutcome === 'restored' ? t('backup.restored.settingsMessage') : message}
      />
      {count > 0 && (
        <ListGroup>
          <CountRows counts={result} />
        </ListGroup>
      )}
      {missingImageCount > 0 && (
        <Banner message={t('backup.restored.missingImages', { count: missingImageCount })} />
      )}
      {settingsOutcome === 'failed' && <Banner message={t('backup.restored.settingsFailed')} />}
      <Button label={t('common.done')} onPress={flow.closeStep} />
    </>
  );
}
