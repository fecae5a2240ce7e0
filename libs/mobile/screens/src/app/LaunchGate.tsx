import { getErrorMessage } from '@snipstow/core';
import { useOpenArchiveQuery } from '@snipstow/feature-items';
import { Button, EmptyState, HeaderBar, Screen } from '@snipstow/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeSkeleton } from '../home/HomeSkeleton';

/** Renders `children` once the database is open. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const openQuery = useOpenArchiveQuery();

  if (openQuery.isSuccess) return children;
  return (
    <Screen>
      <HeaderBar />
      {openQuery.isPending ? (
        <HomeSkeleton />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('common.launchFailed')}
          message={t('common.launchFailedMessage', { reason: getErrorMessage(t, openQuery.error) })}
        >
          <Button label={t('common.retry')} onPress={() => void openQuery.refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}
