import { createTestServices } from '@snipstow/dev/testing';
import { pressButtons, renderSettings } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

it('discloses ML Kit on Android only', async () => {
  const user = await renderSettings(await createTestServices());

  await pressButtons(user, 'Privacy');

  expect(screen.queryAllByText(/ML Kit/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
