import { useServices } from '@snipstow/core';
import { ARCHIVE_QUERY_KEY } from '@snipstow/feature-items';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createQueryClient } from './createQueryClient';
import { createUiStores, UiStoresContext } from './uiStores';

async function refetchArchiveQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep the result of a first read that began before the change.
  await queryClient.cancelQueries({ queryKey: ARCHIVE_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: ARCHIVE_QUERY_KEY });
}

export function AppStateProvider({ children }: PropsWithChildren): React.JSX.Element {
  const services = useServices();
  const [stores] = useState(createUiStores);
  const [queryClient] = useState(() => createQueryClient(services, stores));

  useEffect(
    () => services.events.on('itemsChanged', () => void refetchArchiveQueries(queryClient)),
    [services, queryClient],
  );

  return (
    <UiStoresContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UiStoresContext>
  );
}
