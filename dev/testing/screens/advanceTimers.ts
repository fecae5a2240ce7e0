import { act } from '@testing-library/react-native';

const STEP_DURATION_MS = 100;
const MAX_STEP_COUNT = 20;
const MAX_ANIMATION_DURATION_MS = 1000;

/** Advances in steps, because React renders, and so starts further timers, only between them. */
export async function advanceTimers(durationMs: number): Promise<void> {
  const stepDurationMs = Math.max(STEP_DURATION_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepDurationMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepDurationMs, remainingMs)));
  }
}

/** Lets queries load, and lets sheets and dialogs finish opening or closing. */
export function completeAnimations(): Promise<void> {
  return advanceTimers(MAX_ANIMATION_DURATION_MS);
}
