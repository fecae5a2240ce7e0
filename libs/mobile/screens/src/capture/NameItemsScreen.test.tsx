import { renderBatchCamera } from '@snipstow/dev/capture/screenSteps';
import { createCaptureTestServices, listCapturedItems } from '@snipstow/dev/capture/testing';
import { completeAnimations, pressControl } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services;
let user;

beforeEach(async () => {
  services = await createCaptureTestServices();
  user = await renderBatchCamera(services, 2);
  await pressControl(user, 'Done · 2');
});

async function submitName(name) {
  await user.paste(screen.getByLabelText('Name'), name);
  await user.type(screen.getByLabelText('Name'), '', { submitEditing: true });
  await completeAnimations();
}

it("names each item with the keyboard's Next key, then shows the container", async () => {
  await submitName('Hat');
  await submitName('Scarf');

  expect(await listCapturedItems(services)).toMatchObject([{ name: 'Hat' }, { name: 'Scarf' }]);
  expect(screen.getByRole('button', { name: 'Scarf' })).toBeOnTheScreen();
});

it('keeps the items unnamed on Skip', async () => {
  await pressControl(user, 'Skip');

  expect(screen.getAllByRole('button', { name: 'Untitled' })).toHaveLength(2);
});

it('saves the name in the field on Done', async () => {
  await user.paste(screen.getByLabelText('Name'), 'Hat');

  await pressControl(user, 'Done');

  expect(await listCapturedItems(services)).toMatchObject([{ name: 'Hat' }, { name: '' }]);
});

it('applies a tag to the whole batch', async () => {
  await user.paste(screen.getByLabelText('Tags'), 'winter');

  await pressControl(user, 'Done');

  const items = await listCapturedItems(services);
  expect(items.map((item) => item.tagNames)).toEqual([['winter'], ['winter']]);
});

it('shows the earlier name on Previous', async () => {
  await submitName('Hat');

  await pressControl(user, 'Previous');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hat');
});

it('stays on a name that is too long', async () => {
  await submitName('x'.repeat(81));

  expect(screen.getByText('Too long: 81 of 80 characters')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Name 1 of 2' })).toBeOnTheScreen();
});

it('asks before leaving with an unsaved name', async () => {
  await user.paste(screen.getByLabelText('Name'), 'Hat');

  await pressControl(user, 'Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
