import { getErrorMessage } from '@snipstow/core';
import {
  InsufficientSpaceError,
  InvalidFieldError,
  type BackupFlow,
  type BackupOperation,
} from '@snipstow/feature-backup';
import { Banner, Button } from '@snipstow/ui';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { formatByteCount } from './formatByteCount';
import { StepHeading } from './StepHeading';
import { StepIllustration } from './StepIllustration';

export interface FailedStepProps {
  flow: BackupFlow;
  operation: BackupOperation;
  error: unknown;
}

function describeError(t: TFunction, error: unknown): string {
  if (error instanceof InsufficientSpaceError) {
    const size = formatByteCount(t, error.missingByteCount);
    return t('backup.failed.insufficientSpace', { size });
  }
  if (error instanceof InvalidFieldError) {
    return t('backup.failed.invalidField', { fieldPath: error.fieldPath });
  }
  return getErrorMessage(t, error);
}

export function FailedStep({ flow, operation, error }: FailedStepProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <>
      <StepIllustration icon={FileX} tone="danger" />
      <StepHeading title={t(`backup.failed.${operation}`)} message={describeError(t, error)} />
      <Banner icon={ShieldCheck} tone="success" message={t('backup.failed.unchanged')} />
      {operation === 'export' ? (
        <Button label={t('common.retry')} onPress={flow.startExport} />
      ) : (
        <Button label={t('backup.failed.chooseFile')} onPress={flow.pickBackup} />
      )}
      <Button label={t('common.cancel')} variant="secondary" onPress={flow.closeStep} />
    </>
  );
}
