import { renderCamera } from '@snipstow/dev/capture/screenSteps';
import {
  createCaptureTestServices,
  listCapturedItems,
  listUnreferencedFiles,
} from '@snipstow/dev/capture/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { completeAnimations, pressControl } from '@snipstow/dev/testing/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';

let services;
let user;

beforeEach(async () => {
  services = await createCaptureTestServices();
  user = await renderCamera(services);
  await pressControl(user, 'Take photo');
  await pressControl(user, 'Continue');
  await user.paste(screen.getByLabelText('Name'), 'Mug');
});

it('creates one item for a double tap on Save', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await completeAnimations();

  expect(await listCapturedItems(services)).toHaveLength(1);
  expect(await listUnreferencedFiles(services)).toEqual([]);
});

it('keeps the name and the photo when the disk is full', async () => {
  services.database.setStatementHook((sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  });
  await pressControl(user, 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);

  services.database.setStatementHook(null);
  await pressControl(user, 'Save');

  expect(await listCapturedItems(services)).toMatchObject([{ name: 'Mug' }]);
  expect(services.fileStore.listFilePaths('/data')).toHaveLength(2);
});

it('keeps the photo when the user cancels and then keeps editing', async () => {
  await pressControl(user, 'Cancel');
  await pressControl(user, 'Keep editing');

  await pressControl(user, 'Save');

  expect(await listCapturedItems(services)).toMatchObject([{ name: 'Mug' }]);
});

it('shows the upgrade prompt when the limit was reached after the shot', async () => {
  await act(() => fillArchive(services, 200));

  await pressControl(user, 'Save');

  expect(screen.getByText("You've reached 200 items")).toBeOnTheScreen();
  expect(await listCapturedItems(services)).toEqual([]);
});
