import type { BackupFlow, BackupOperation } from '@snipstow/feature-backup';
import { Button, ProgressBar, spacing, Text } from '@snipstow/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { StepHeading } from './StepHeading';
import { StepIllustration } from './StepIllustration';

const OPERATION_ICONS = { export: FileArchive, open: FileSearch, restore: ArchiveRestore };

export interface RunningStepProps {
  flow: BackupFlow;
  operation: BackupOperation;
}

export function RunningStep({ flow, operation }: RunningStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const fraction = useStore(flow.store, (state) => state.fraction);
  const title = t(`backup.running.${operation}.title`);

  return (
    <>
      <StepIllustration icon={OPERATION_ICONS[operation]} tone="accent" />
      <StepHeading title={title} message={t(`backup.running.${operation}.message`)} />
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={title} />
        <Text aria-hidden variant="caption" color="secondaryText" isCentered>
          {t('backup.percent', { percent: Math.round(fraction * 100) })}
        </Text>
      </View>
      <Button label={t('common.cancel')} variant="secondary" onPress={flow.closeStep} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
