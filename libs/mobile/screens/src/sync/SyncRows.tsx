import { useIsFocused } from '@react-navigation/native';
import { useIsPremium, useServices, useSetting, useUpdateSettings } from '@snipstow/core';
import { getPendingPrompt, useSyncCommandMutation, useSyncState } from '@snipstow/feature-sync';
import { ListRow, Pill, ProgressBar, spacing, SwitchRow } from '@snipstow/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/navigationHooks';
import { SkippedRecordsRow } from './SkippedRecordsRow';
import { SyncActionRow } from './SyncActionRow';
import { SyncPromptDialog } from './SyncPromptDialog';
import { useProviderName } from './useProviderName';
import { useStatusLine } from './useStatusLine';

export function SyncRows(): React.JSX.Element {
  return useIsPremium() ? <PremiumSyncRows /> : <LockedSyncRow />;
}

function LockedSyncRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('sync.title', { provider: useProviderName() });
  const subtitle = t(`sync.scope.${useServices().syncStore.provider}`);

  return (
    <ListRow
      icon={Cloud}
      title={title}
      subtitle={subtitle}
      detail={<Pill label={t('sync.premiumOnly')} tone="premium" />}
      accessibilityLabel={[title, t('sync.premiumOnly'), subtitle].join(', ')}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}

function PremiumSyncRows(): React.JSX.Element {
  const { t } = useTranslation();
  const { syncStore } = useServices();
  const provider = useProviderName();
  const isFocused = useIsFocused();
  const isSyncEnabled = useSetting('isSyncEnabled');
  const updateSettings = useUpdateSettings();
  const { mutate: runCommand } = useSyncCommandMutation();
  const state = useSyncState();
  const statusLine = useStatusLine();
  const [isPromptPostponed, setIsPromptPostponed] = useState(false);
  const prompt = getPendingPrompt(state);
  const { progress, skippedCount } = state;

  if (prompt === null && isPromptPostponed) setIsPromptPostponed(false);

  function handleToggle(isOn: boolean): void {
    if (isOn && prompt !== null) {
      setIsPromptPostponed(false);
      return;
    }
    updateSettings({ isSyncEnabled: isOn });
    // Drive needs the user's consent. iCloud uses the account that the phone already has.
    if (isOn && syncStore.provider === 'googleDrive') runCommand('signIn');
  }

  return (
    <>
      <SwitchRow
        icon={Cloud}
        title={t('sync.title', { provider })}
        subtitle={statusLine.text}
        subtitleColor={statusLine.color}
        isOn={isSyncEnabled}
        onChange={handleToggle}
      />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={progress.completedCount / progress.totalCount}
            label={t('sync.progressLabel')}
          />
        </View>
      )}
      {prompt === null && isSyncEnabled && <SyncActionRow />}
      {prompt !== null && (
        <ListRow
          icon={CloudAlert}
          iconTone="warning"
          title={t('sync.review')}
          subtitle={t('sync.reviewHint')}
          hasChevron
          onPress={() => setIsPromptPostponed(false)}
        />
      )}
      {isSyncEnabled && skippedCount > 0 && <SkippedRecordsRow />}
      {prompt !== null && isFocused && !isPromptPostponed && (
        <SyncPromptDialog prompt={prompt} onClose={() => setIsPromptPostponed(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
