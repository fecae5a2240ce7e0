import { useServices } from '@snipstow/core';
import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import { createCaptureServices, type CaptureServices } from './captureServices';

const CaptureContext = createContext<CaptureServices | null>(null);

/** Belongs above the navigator, because the queue outlives the capture screens. */
export function CaptureProvider({ children }: PropsWithChildren): React.JSX.Element {
  const services = useServices();
  const [captureServices] = useState(() => createCaptureServices(services));
  return <CaptureContext value={captureServices}>{children}</CaptureContext>;
}

export function useCaptureServices(): CaptureServices {
  const services = useContext(CaptureContext);
  if (services === null) throw new Error('useCaptureServices requires a CaptureProvider');
  return services;
}
