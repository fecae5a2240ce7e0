import { getErrorMessage } from '@snipstow/core';
import { Button, EmptyState } from '@snipstow/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from './skeletons';

export interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of a query. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();

  // A failed refetch keeps the content, which can hold a form with unsaved input.
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return skeleton;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, query.error)}
    >
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
