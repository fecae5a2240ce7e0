import { screen, type userEvent } from '@testing-library/react-native';
import { insertManyItems } from './itemTesting';
import { insertItem, type TestServices } from './testing';
import { completeAnimations, renderApp } from './testing/screens';

type User = ReturnType<typeof userEvent.setup>;

/** Presses the buttons in order, and lets each sheet or dialog finish opening or closing. */
export async function pressButtons(user: User, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
    await completeAnimations();
  }
}

export async function openTab(user: User, name: string): Promise<void> {
  await user.press(screen.getByRole('tab', { name }));
  await completeAnimations();
}

/** Launches the app, and opens the Settings tab. */
export async function renderSettings(services: TestServices): Promise<User> {
  const user = await renderApp(services);
  await openTab(user, 'Settings');
  return user;
}

/** Inserts a container named "Attic" and its children, `itemCount` items in all. Returns its id. */
export async function fillArchive(services: TestServices, itemCount: number): Promise<string> {
  const container = await insertItem(services, { name: 'Attic' });
  await insertManyItems(services, container, itemCount - 1);
  return container.id;
}
