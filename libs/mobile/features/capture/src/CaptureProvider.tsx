import { useServices } from '@snipstow/core';
import { ARCHIVE_QUERY_KEY } from '@snipstow/feature-items';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { createCaptureServices, type CaptureServices } from './captureServices';

const CaptureContext = createContext<CaptureServices | null>(null);

/** Belongs above the navigator, because the queue outlives the capture screens. */
export function CaptureProvider({ children }: PropsWithChildren): React.JSX.Element {
  const services = useServices();
  const [captureServices] = useState(() => createCaptureServices(services));
  const queryClient = useQueryClient();

  // Queued photos count toward the limit, but queuing one emits no itemsChanged event.
  useEffect(
    () =>
      captureServices.batchStore.subscribe(() => {
        void queryClient.invalidateQueries({
          queryKey: [...ARCHIVE_QUERY_KEY, 'remainingItemCount'],
        });
      }),
    [captureServices, queryClient],
  );

  return <CaptureContext value={captureServices}>{children}</CaptureContext>;
}

export function useCaptureServices(): CaptureServices {
  const services = useContext(CaptureContext);
  if (services === null) throw new Error('useCaptureServices requires a CaptureProvider');
  return services;
}
