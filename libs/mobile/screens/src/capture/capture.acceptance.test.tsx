import { renderCamera, saveReviewedPhoto } from '@snipstow/dev/capture/screenSteps';
import { hasWhiteOutline, listCapturedItems } from '@snipstow/dev/capture/testing';
import { createTestPhoto, createTestServices, insertItem } from '@snipstow/dev/testing';
import { pressControl, renderApp } from '@snipstow/dev/testing/screens';
import { screen, within } from '@testing-library/react-native';

it('acceptance check 2: a photographed mug appears at the root as an outlined cutout', async () => {
  const services = await createTestServices();
  const user = await renderCamera(services);

  await pressControl(user, 'Take photo');
  await saveReviewedPhoto(user, 'Mug');

  const [mug] = await listCapturedItems(services);
  const tileImage = within(screen.getByRole('button', { name: 'Mug' })).getByTestId('item-image');
  expect(tileImage).toHaveProp('source', { uri: `file:///data/${mug.thumbPath}` });
  expect(mug.cutoutUsed).toBe(true);
  expect(await hasWhiteOutline(services, mug.thumbPath)).toBe(true);
});

it('acceptance check 3: Socks captured into Box shows the path, and Box shows 1 child', async () => {
  const services = await createTestServices();
  await insertItem(services, { name: 'Box' });
  const user = await renderApp(services);
  await pressControl(user, 'Box');

  await pressControl(user, 'Add inside');
  await pressControl(user, 'Take photo');
  await saveReviewedPhoto(user, 'Socks');

  expect(screen.getByText('Inside · 1')).toBeOnTheScreen();
  await pressControl(user, 'Socks');
  expect(screen.getByLabelText('Go to Box')).toHaveTextContent('Box');
});

it('acceptance check 12: a denied camera is explained, and the library works', async () => {
  const services = await createTestServices();
  services.camera.setPermission('denied');
  services.photoLibrary.enqueueSelection([createTestPhoto(services.canvasKit)]);

  const user = await renderCamera(services);
  expect(screen.getByRole('heading', { name: 'The camera is turned off' })).toBeOnTheScreen();
  await pressControl(user, 'Choose from library');
  await saveReviewedPhoto(user, 'Lamp');

  expect(screen.getByRole('button', { name: 'Lamp' })).toBeOnTheScreen();
});
