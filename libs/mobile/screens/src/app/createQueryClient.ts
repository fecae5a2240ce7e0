import { getErrorMessage, type Services } from '@snipstow/core';
import { hasErrorCode } from '@snipstow/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { UiStores } from './uiStores';

/** A failed mutation shows its message in the snackbar, unless it sets `meta.showsErrorInline`. */
export function createQueryClient(services: Services, stores: UiStores): QueryClient {
  const { haptics, i18n, logger } = services;

  return new QueryClient({
    defaultOptions: {
      // Reads are local and fast. Without a cache of unused queries, no screen opens on stale rows.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: (error) => logger.logError('Query failed', error) }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        logger.logError('Mutation failed', error);
        haptics.playEffect('failure');
        if (hasErrorCode(error, 'itemLimitReached')) {
          stores.upgradePromptStore.setState({ isOpen: true });
        } else if (mutation.meta?.showsErrorInline !== true) {
          stores.snackbarStore.getState().showSnackbar({ message: getErrorMessage(i18n.t, error) });
        }
      },
    }),
  });
}
