import { screen } from '@testing-library/react-native';
import type { TestServices } from '../testing';
import { pressControl, renderApp, type User } from '../testing/screens';

/** Launches the app and opens Capture from Home. */
export async function renderCamera(services: TestServices): Promise<User> {
  const user = await renderApp(services);
  await pressControl(user, /^(Add item|Take a photo)$/);
  return user;
}

export async function renderBatchCamera(services: TestServices, photoCount: number): Promise<User> {
  const user = await renderCamera(services);
  await pressControl(user, 'Many items', 'radio');
  for (let index = 0; index < photoCount; index += 1) await pressControl(user, 'Take photo');
  return user;
}

/** Continues from Cutout Review and saves the item. */
export async function saveReviewedPhoto(user: User, name: string): Promise<void> {
  await pressControl(user, 'Continue');
  await user.paste(screen.getByLabelText('Name'), name);
  await pressControl(user, 'Save');
}
