import { Button, EmptyState, LargeTitle, spacing } from '@snipstow/ui';
import Camera from 'lucide-react-native/icons/camera';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { useStartCapture } from '../capture/useStartCapture';

export function EmptyArchive(): React.JSX.Element {
  const { t } = useTranslation();
  const startCapture = useStartCapture();

  return (
    <>
      <View style={styles.title}>
        <LargeTitle title={t('common.tabs.archive')} />
      </View>
      <EmptyState
        icon={PackageOpen}
        tone="accent"
        title={t('items.home.emptyTitle')}
        message={t('items.home.emptyMessage')}
      >
        <Button
          icon={Camera}
          label={t('items.home.takePhoto')}
          onPress={() => startCapture(null)}
        />
        <RestoreBackupButton />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg },
});
