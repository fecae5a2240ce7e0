import { countActiveItems } from '@snipstow/database';
import { injectFault } from '@snipstow/dev/faults/injectFault';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { pressButtons, renderSettings } from '@snipstow/dev/testing/screens';
import { fireEvent, screen } from '@testing-library/react-native';

let services;
let user;

async function openTagsScreen() {
  user = await renderSettings(services);
  await pressButtons(user, /^Tags/);
}

function listRowLabels() {
  return screen.getAllByLabelText(/, \d+ items?$/).map((row) => row.props.accessibilityLabel);
}

function enterTagName(name) {
  fireEvent.changeText(screen.getByLabelText('Tag name'), name);
}

beforeEach(async () => {
  services = await createTestServices();
});

it('shows the empty state without tags', async () => {
  await openTagsScreen();

  expect(screen.getByRole('heading', { name: 'No tags yet' })).toBeOnTheScreen();
});

it('lists tags in natural name order with their item counts', async () => {
  await insertItem(services, { tagNames: ['Winter', 'room 10', 'room 2', 'été'] });
  await insertItem(services, { tagNames: ['Winter'] });

  await openTagsScreen();

  expect(listRowLabels()).toEqual([
    'été, 1 item',
    'room 2, 1 item',
    'room 10, 1 item',
    'Winter, 2 items',
  ]);
});

describe('editing a tag', () => {
  beforeEach(async () => {
    await insertItem(services, { name: 'HDMI', tagNames: ['cables'] });
    await insertItem(services, { name: 'USB-C', tagNames: ['cables', 'cords'] });
    await insertItem(services, { name: 'Extension', tagNames: ['cords'] });
    await openTagsScreen();
    await pressButtons(user, 'cords, 2 items');
  });

  it.each([
    ['  power ', 'power, 2 items'],
    ['Cords', 'Cords, 2 items'],
  ])('renames it to %p without a confirmation', async (name, expectedLabel) => {
    enterTagName(name);

    await pressButtons(user, 'Save');

    expect(listRowLabels()).toEqual(['cables, 2 items', expectedLabel]);
  });

  it('merges it into an existing tag after a confirmation', async () => {
    enterTagName('CABLES');

    await pressButtons(user, 'Save', 'Merge');

    expect(listRowLabels()).toEqual(['cables, 3 items']);
  });

  it('changes nothing when the merge is cancelled', async () => {
    enterTagName('cables');

    await pressButtons(user, 'Save', 'Cancel', 'Close');

    expect(listRowLabels()).toEqual(['cables, 2 items', 'cords, 2 items']);
  });

  it.each([
    ['   ', 'Enter a name for this tag.'],
    ['x'.repeat(31), 'Too long: 31 of 30 characters'],
  ])('refuses the name %p', async (name, expectedError) => {
    enterTagName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the entered name when saving fails', async () => {
    enterTagName('power');
    injectFault(services, 0);

    await pressButtons(user, 'Save');

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('power');
  });

  it('deletes it and keeps its items', async () => {
    await pressButtons(user, 'Delete tag', 'Delete');

    expect(listRowLabels()).toEqual(['cables, 2 items']);
    expect(await countActiveItems(services.database)).toBe(3);
  });

  it('shows only its items in Search', async () => {
    await pressButtons(user, 'Show 2 items');

    expect(screen.getByText('Extension')).toBeOnTheScreen();
    expect(screen.queryByText('HDMI')).not.toBeOnTheScreen();
  });
});
