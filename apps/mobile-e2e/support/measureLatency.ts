import type { Page } from '@playwright/test';

interface Interaction {
  /** The DOM event that starts the measurement. */
  eventType: 'keydown' | 'pointerup';
  /** Matches an element once the response is on screen, and none before. */
  resultSelector: string;
}

/** Returns the milliseconds from the input event until the frame that shows the result is drawn. */
export async function measureLatency(
  page: Page,
  interaction: Interaction,
  performInput: () => Promise<void>,
): Promise<number> {
  const measurementHandle = await page.evaluateHandle(({ eventType, resultSelector }) => {
    if (document.querySelector(resultSelector)) {
      throw new Error(`resultSelector ${resultSelector} matches before the input`);
    }

    async function waitForResult({ timeStamp }: Event): Promise<number> {
      do await new Promise(requestAnimationFrame);
      while (!document.querySelector(resultSelector));
      // A task that is queued during a frame runs after that frame's layout and paint.
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - timeStamp;
    }

    const inputEvent = new Promise<Event>((resolve) => {
      addEventListener(eventType, resolve, { capture: true, once: true });
    });
    return { latencyMs: inputEvent.then(waitForResult) };
  }, interaction);

  await performInput();
  return measurementHandle.evaluate((measurement) => measurement.latencyMs);
}
