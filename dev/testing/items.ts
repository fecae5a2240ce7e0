import { ALL_ROWS, listChildren } from '@snipstow/database';
import { NO_FILTERS, type Item, type ItemFilters, type SortOrder } from '@snipstow/domain';
import { createItemInTransaction, mergeItemRecords, searchItems } from '@snipstow/feature-items';
import type { TestServices } from './createTestServices';
import { insertItem } from './insertItem';

/** Inserts containers that are nested in the given order, and returns them outermost first. */
export async function insertNestedItems(
  services: TestServices,
  names: readonly string[],
): Promise<Item[]> {
  const items: Item[] = [];
  for (const name of names) {
    items.push(await insertItem(services, { name, parentId: items.at(-1)?.id ?? null }));
  }
  return items;
}

export function createLevelNames(levelCount: number): string[] {
  return Array.from({ length: levelCount }, (_, index) => `Level ${index + 1}`);
}

/** Inserts numbered items into `parent` in one transaction, regardless of the free limit. */
export async function insertManyItems(
  services: TestServices,
  parent: Item,
  itemCount: number,
): Promise<string[]> {
  const records = Array.from({ length: itemCount }, (_, index) => ({
    ...parent,
    id: services.idGenerator.generateId(),
    parentId: parent.id,
    name: `Item ${index + 1}`,
  }));
  await services.database.runTransaction((transaction) =>
    mergeItemRecords(transaction, records, 'backup'),
  );
  return records.map((record) => record.id);
}

/** Applies an edit from another device, without validation. */
export async function applyRemoteEdit(
  services: TestServices,
  item: Item,
  changes: Partial<Item>,
): Promise<void> {
  const record = { ...item, ...changes, updatedAt: services.clock.getTime() + 1 };
  await services.database.runTransaction((transaction) =>
    mergeItemRecords(transaction, [record], 'cloud'),
  );
  services.events.emit('itemsChanged', { source: 'remote' });
}

export async function listChildNames(
  services: TestServices,
  parentId: string | null,
  sortOrder: SortOrder = 'name',
): Promise<string[]> {
  const children = await listChildren(services.database, parentId, sortOrder, ALL_ROWS);
  return children.map((child) => child.name);
}

export async function searchNames(
  services: TestServices,
  text: string,
  filters: Partial<ItemFilters> = {},
): Promise<string[]> {
  const { today } = services.todayStore.getState();
  const { attentionThreshold } = services.settingsStore.getState();
  const items = await searchItems(
    services.database,
    { text, filters: { ...NO_FILTERS, ...filters }, sortOrder: 'name', today, attentionThreshold },
    ALL_ROWS,
  );
  return items.map((item) => item.name);
}

/** Inserts `itemCount` items regardless of the free limit: "Attic", whose id it returns, and children. */
export async function fillArchive(services: TestServices, itemCount: number): Promise<string> {
  const container = await services.database.runTransaction((transaction) =>
    createItemInTransaction(services, transaction, { name: 'Attic' }),
  );
  await insertManyItems(services, container, itemCount - 1);
  services.clock.advanceTime(1);
  services.events.emit('itemsChanged', { source: 'remote' });
  return container.id;
}
