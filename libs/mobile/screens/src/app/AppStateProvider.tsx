import { useServices } from '@snipstow/core';
import { ARCHIVE_QUERY_KEY } from '@snipstow/feature-items';
import { QueryClientProvider, type QueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createQueryClient } from './createQueryClient';
import { createUiStores, UiStoresContext } from './uiStores';

async function refetchArchiveQueries(
  queryClient: QueryClient,
  isLastSeenOnly = false,
): Promise<void> {
  const filters: QueryFilters = {
    queryKey: ARCHIVE_QUERY_KEY,
    predicate: (query) => !(isLastSeenOnly && query.meta?.ignoresLastSeen === true),
  };
  // Invalidation alone would keep the result of a first read that began before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function AppStateProvider({ children }: PropsWithChildren): React.JSX.Element {
  const services = useServices();
  const [stores] = useState(createUiStores);
  const [queryClient] = useState(() => createQueryClient(services, stores));

  useEffect(
    () =>
      services.events.on(
        'itemsChanged',
        ({ isLastSeenOnly }) => void refetchArchiveQueries(queryClient, isLastSeenOnly),
      ),
    [services, queryClient],
  );

  return (
    <UiStoresContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UiStoresContext>
  );
}
