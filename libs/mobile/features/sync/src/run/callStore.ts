import { SyncError, type SyncCallOptions, type SyncStore } from '@snipstow/core';
import type { SyncRun } from './syncRun';

const INACTIVITY_TIMEOUT_MS = 15_000;

/** Rejects with `offline` once the run is aborted or the call is inactive for the timeout. */
export async function callStore<Result>(
  { services, signal }: SyncRun,
  startCall: (syncStore: SyncStore, options: SyncCallOptions) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) throw new SyncError('offline', 'the run was aborted');
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(
    abortCall,
    INACTIVITY_TIMEOUT_MS,
  );

  function abortCall(): void {
    controller.abort();
  }

  function restartTimeout(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = setTimeout(abortCall, INACTIVITY_TIMEOUT_MS);
  }

  signal.addEventListener('abort', abortCall);
  try {
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => {
        const cause = signal.aborted ? 'aborted' : `inactive for ${INACTIVITY_TIMEOUT_MS} ms`;
        reject(new SyncError('offline', `the store call was ${cause}`));
      });
      const options = { signal: controller.signal, onActivity: restartTimeout };
      startCall(services.syncStore, options).then(resolve, reject);
    });
  } finally {
    signal.removeEventListener('abort', abortCall);
    clearTimeout(timer);
    timer = undefined;
  }
}
