import { useServices } from '@snipstow/core';
import { useSyncCommandMutation, useSyncEngine, useSyncState } from '@snipstow/feature-sync';
import { ListRow } from '@snipstow/ui';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useProviderName } from './useProviderName';

const FAILURES_WITH_ADVICE = ['quotaExceeded', 'storageFull', 'refused', 'newerFormat'] as const;

/** "Sign in" while the account is missing, and "Sync now" otherwise. */
export function SyncActionRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { syncStore } = useServices();
  const provider = useProviderName();
  const { requestSync } = useSyncEngine();
  const { status, failure, pendingChanges } = useSyncState();
  const commandMutation = useSyncCommandMutation();

  function getSubtitle(): string {
    const adviceKey = FAILURES_WITH_ADVICE.find((key) => key === failure);
    if (adviceKey !== undefined) return t(`sync.advice.${adviceKey}`, { provider });
    return failure !== null && pendingChanges > 0
      ? t('sync.pendingChanges', { count: pendingChanges })
      : t(`sync.scope.${syncStore.provider}`);
  }

  if (failure === 'signedOut') {
    return (
      <ListRow
        icon={LogIn}
        iconTone="warning"
        title={t('sync.signIn.title', { provider })}
        subtitle={t(`sync.signIn.${syncStore.provider}`)}
        hasChevron
        isDisabled={commandMutation.isPending}
        onPress={() => commandMutation.mutate('signIn')}
      />
    );
  }
  return (
    <ListRow
      icon={RefreshCw}
      title={t('sync.syncNow')}
      subtitle={getSubtitle()}
      isDisabled={status === 'syncing' || failure === 'rateLimited'}
      onPress={requestSync}
    />
  );
}
