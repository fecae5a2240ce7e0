import type { ProgressOptions } from '@snipstow/core';
import { BackupError } from './backupErrors';

/** The number of items that are processed without yielding the JavaScript thread. */
export const CHUNK_SIZE = 250;

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new BackupError('cancelled', 'signal is aborted');
}

/** Returns the options for a step that covers `start` to `end` of the whole operation. */
export function scaleProgress(
  { signal, onProgress }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress(start * (1 - fraction) + end * fraction) };
}

/** Reports progress and checks for cancellation after each chunk. */
export async function processInChunks<Value>(
  values: readonly Value[],
  { signal, onProgress }: ProgressOptions,
  processChunk: (chunk: Value[], startIndex: number) => Promise<unknown>,
): Promise<void> {
  for (let startIndex = 0; startIndex < values.length; startIndex += CHUNK_SIZE) {
    const chunk = values.slice(startIndex, startIndex + CHUNK_SIZE);
    await processChunk(chunk, startIndex);
    onProgress((startIndex + chunk.length) / values.length);
    assertNotAborted(signal);
  }
}
