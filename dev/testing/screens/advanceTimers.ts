import { act } from '@testing-library/react-native';

const MIN_STEP_DURATION_MS = 100;
const MAX_STEP_COUNT = 20;
const MAX_ANIMATION_DURATION_MS = 1000;

/** Advances in steps, because React renders, and so starts further timers, only between them. */
export async function advanceTimers(durationMs: number): Promise<void> {
  const stepDurationMs = Math.max(MIN_STEP_DURATION_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
  let remainingMs = durationMs;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepDurationMs, remainingMs)));
    remainingMs -= stepDurationMs;
  } while (remainingMs > 0);
}

/** Lets queries load, and lets sheets and dialogs finish opening or closing. */
export function completeAnimations(): Promise<void> {
  return advanceTimers(MAX_ANIMATION_DURATION_MS);
}
