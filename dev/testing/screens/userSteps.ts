import type { Services } from '@snipstow/core';
import { screen, type userEvent } from '@testing-library/react-native';
import { completeAnimations } from './advanceTimers';
import { renderApp } from './renderApp';

export type User = ReturnType<typeof userEvent.setup>;

/** Waits for an enabled control, presses it, and lets sheets and dialogs open or close. */
export async function pressControl(
  user: User,
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'tab' = 'button',
): Promise<void> {
  await user.press(await screen.findByRole(role, { name, disabled: false }));
  await completeAnimations();
}

export async function pressButtons(user: User, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(user, name);
}

export function openTab(user: User, name: string): Promise<void> {
  return pressControl(user, name, 'tab');
}

/** Launches the app, and opens the Settings tab. */
export async function renderSettings(services: Services): Promise<User> {
  const user = await renderApp(services);
  await openTab(user, 'Settings');
  return user;
}
