import type { Services } from '@snipstow/core';
import type { FileServices, ItemServices } from '@snipstow/feature-items';

export type RunServices = ItemServices & FileServices & Pick<Services, 'syncStore'>;

/** Counts items. The total of a download grows with each pulled page. */
export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
}

/** What every step of one run receives. */
export interface SyncRun {
  services: RunServices;
  /** Aborts the store calls in progress, and rejects every later one. */
  signal: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
}

export interface ProgressCounter {
  addToTotal: (itemCount: number) => void;
  completeItem: () => void;
}

export function createProgressCounter(
  { onProgress }: SyncRun,
  direction: SyncProgress['direction'],
): ProgressCounter {
  let completedCount = 0;
  let totalCount = 0;
  return {
    addToTotal(itemCount) {
      totalCount += itemCount;
      if (itemCount > 0) onProgress?.({ direction, completedCount, totalCount });
    },
    completeItem() {
      completedCount += 1;
      onProgress?.({ direction, completedCount, totalCount });
    },
  };
}
