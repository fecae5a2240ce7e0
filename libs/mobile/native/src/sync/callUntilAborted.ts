import { SyncError } from '@snipstow/core';

/** A native call cannot be cancelled, so an abort only stops waiting for its result. */
export function callUntilAborted<Value>(
  signal: AbortSignal,
  startCall: () => Promise<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    function rejectAsAborted(): void {
      reject(new SyncError('offline', 'the call was aborted'));
    }
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    startCall()
      .finally(() => signal.removeEventListener('abort', rejectAsAborted))
      .then(resolve, reject);
  });
}
