const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
const JITTER_FRACTION = 0.2;

export interface RunOutcome {
  needsRetry: boolean;
  /** No run starts for this long, whatever requests it. */
  retryAfterMs?: number;
}

export interface RunScheduler {
  /** Requests that arrive during a run or its `retryAfterMs` become one run afterward. */
  requestRun: (delayMs?: number) => void;
  /** Aborts the current run, drops the requested one, and resolves once no run is in progress. */
  cancelRuns: () => Promise<void>;
}

function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - JITTER_FRACTION * Math.random());
}

/** Runs one `performRun` at a time. Only a request or a failure starts one, so it never polls. */
export function createRunScheduler(
  performRun: (signal: AbortSignal) => Promise<RunOutcome>,
): RunScheduler {
  let controller = new AbortController();
  let currentRun = Promise.resolve();
  let runTimer: ReturnType<typeof setTimeout> | undefined;
  let isBlocked = false;
  let isRunRequested = false;
  let failureCount = 0;

  function requestRun(delayMs = 0): void {
    isRunRequested = true;
    if (isBlocked) return;
    clearTimeout(runTimer);
    runTimer = setTimeout(() => void (currentRun = executeRun()), delayMs);
  }

  function unblockRuns(blockedMs: number): void {
    isBlocked = false;
    if (isRunRequested) requestRun();
    else if (failureCount > 0) {
      requestRun(Math.max(0, calculateRetryDelayMs(failureCount) - blockedMs));
    }
  }

  async function executeRun(): Promise<void> {
    isBlocked = true;
    isRunRequested = false;
    controller = new AbortController();
    const { needsRetry, retryAfterMs } = await performRun(controller.signal);
    failureCount = needsRetry && !controller.signal.aborted ? failureCount + 1 : 0;
    if (retryAfterMs === undefined) unblockRuns(0);
    else setTimeout(() => unblockRuns(retryAfterMs), retryAfterMs);
  }

  return {
    requestRun,
    cancelRuns() {
      isRunRequested = false;
      failureCount = 0;
      clearTimeout(runTimer);
      controller.abort();
      return currentRun;
    },
  };
}
