import type { Services } from '@snipstow/core';
import { Mutex } from 'async-mutex';
import { createBatchStore, type BatchStore } from './batch/batchStore';

interface CaptureState {
  batchStore: BatchStore;
  /** Held by all image work: one decoded 50 megapixel photo takes 200 MB. */
  imageMutex: Mutex;
}

export type CaptureServices = Services & CaptureState;

export function createCaptureServices<BaseServices extends Services>(
  services: BaseServices,
): BaseServices & CaptureState {
  return { ...services, batchStore: createBatchStore(), imageMutex: new Mutex() };
}
