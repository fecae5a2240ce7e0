import type { Services } from '@snipstow/core';
import { App } from '@snipstow/screens';
import { render, userEvent } from '@testing-library/react-native';
import { advanceTimers, completeAnimations } from './advanceTimers';

// A sheet ignores a dismissal during its first frames.
const USER_DELAY_MS = 50;

/** Launches the app, waits for its first screen to load, and returns the user that operates it. */
export async function renderApp(services: Services): Promise<ReturnType<typeof userEvent.setup>> {
  render(<App services={services} />);
  await completeAnimations();
  return userEvent.setup({ advanceTimers, delay: USER_DELAY_MS });
}
