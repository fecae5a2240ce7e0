import { ALL_ROWS, listChildren } from '@snipstow/database';
import { createTestServices, insertItem, relaunchServices } from '@snipstow/dev/testing';
import { openTab, pressButtons, renderSettings } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

const DARK_TEXT_COLOR = '#E2E8F0';

let services;

async function listLeadDays() {
  const items = await listChildren(services.database, null, 'newest', ALL_ROWS);
  return items.map((item) => item.reminderLeadDays);
}

async function chooseOption(user, rowName, optionName) {
  await pressButtons(user, rowName);
  await user.press(screen.getByRole('radio', { name: optionName }));
  await pressButtons(user, 'Done');
}

beforeEach(async () => {
  services = await createTestServices();
});

it('applies the default lead days to new items only', async () => {
  await insertItem(services, { name: 'Aspirin' });
  const user = await renderSettings(services);

  await chooseOption(user, 'Remind me, 7 days before', '30 days before');
  await openTab(user, 'Archive');
  await pressButtons(user, 'Add item', 'Take photo', 'Continue', 'Save');

  expect(await listLeadDays()).toEqual([30, 7]);
});

describe('with an item that scores 55', () => {
  beforeEach(async () => {
    await insertItem(services, { name: 'Empty box' });
    services.clock.advanceDays(120);
  });

  it.each([
    ['Lower the score', '1 item needs attention'],
    ['Raise the score', 'Nothing needs attention'],
  ])('previews the count after "%s"', async (buttonName, expectedText) => {
    const user = await renderSettings(services);

    await pressButtons(user, 'Needs attention from, 60', buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts it in the badge after the threshold is lowered to 55', async () => {
    const user = await renderSettings(services);

    await pressButtons(user, 'Needs attention from, 60', 'Lower the score', 'Done');
    await openTab(user, 'Archive');

    expect(screen.getByRole('button', { name: '1 needs attention' })).toBeOnTheScreen();
  });

  it('keeps it in Discarded after a cleanup with "Keep discarded items" on', async () => {
    const user = await renderSettings(services);

    await user.press(screen.getByRole('switch', { name: /^Keep discarded items/ }));
    await openTab(user, 'Cleanup');
    await pressButtons(user, 'Discard', 'Done');
    await openTab(user, 'Settings');

    expect(screen.queryByText('Delete the discarded item?')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discarded, 1' })).toBeOnTheScreen();
  });

  it('deletes it after a cleanup with "Keep discarded items" off', async () => {
    const user = await renderSettings(services);

    await openTab(user, 'Cleanup');
    await pressButtons(user, 'Discard', 'Done', 'Delete');
    await openTab(user, 'Settings');

    expect(screen.getByRole('button', { name: 'Discarded, 0' })).toBeOnTheScreen();
  });
});

it('applies the dark appearance on a light system', async () => {
  const user = await renderSettings(services);

  await chooseOption(user, 'Appearance, System', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_TEXT_COLOR });
});

it('keeps a changed setting after a relaunch', async () => {
  await chooseOption(await renderSettings(services), /^Remind me/, 'On the day');
  screen.unmount();

  await renderSettings(relaunchServices(services));

  expect(screen.getByRole('button', { name: 'Remind me, On the day' })).toBeOnTheScreen();
});

it('shows the version that the entry point supplies', async () => {
  await renderSettings({ ...services, appVersion: '2.3.4' });

  expect(screen.getByText('2.3.4')).toBeOnTheScreen();
});
