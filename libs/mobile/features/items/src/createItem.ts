import type { Services, SqlExecutor } from '@snipstow/core';
import {
  assertCapacity,
  assertValidMove,
  itemFieldsSchema,
  NEW_ITEM_SUBTREE,
  type Item,
  type ItemFields,
  type ItemImages,
  type ItemRecord,
} from '@snipstow/domain';
import { getRemainingItemCount, type CapacityServices } from './capacity';
import { loadDestination } from './destinations';
import { runItemTransaction, type ItemServices } from './itemTransaction';
import { getActiveItem } from './readItems';
import { saveItemVersions } from './saveItemVersions';
import { resolveTagNames } from './tags';

export type NewItem = Partial<ItemFields & ItemImages>;

type CreateServices = ItemServices & Pick<Services, 'settingsStore'>;

export function createDefaultFields(defaultLeadDays: number): ItemFields {
  return {
    parentId: null,
    name: '',
    note: '',
    tagNames: [],
    isContainer: true,
    expiryDate: null,
    reminderLeadDays: defaultLeadDays,
  };
}

/** Validates and stores a new item as part of a larger transaction. It does not check capacity. */
export async function createItemInTransaction(
  services: CreateServices,
  transaction: SqlExecutor,
  newItem: NewItem,
): Promise<Item> {
  const { defaultLeadDays } = services.settingsStore.getState();
  const fields = itemFieldsSchema.parse({ ...createDefaultFields(defaultLeadDays), ...newItem });
  assertValidMove(NEW_ITEM_SUBTREE, await loadDestination(transaction, fields.parentId));

  const now = services.clock.getTime();
  const record: ItemRecord = {
    ...fields,
    id: services.idGenerator.generateId(),
    tagNames: await resolveTagNames(transaction, fields.tagNames),
    photoPath: newItem.photoPath ?? null,
    thumbPath: newItem.thumbPath ?? null,
    cutoutUsed: newItem.cutoutUsed ?? false,
    createdAt: now,
    updatedAt: now,
    lastSeenAt: now,
    status: 'active',
    deletedAt: null,
    editId: services.idGenerator.generateId(),
    isPurged: false,
  };
  await saveItemVersions(transaction, [{ previous: undefined, next: record }], {
    marksDirty: true,
  });
  return getActiveItem(transaction, record.id);
}

export function createItem(
  services: CreateServices & CapacityServices,
  newItem: NewItem,
): Promise<Item> {
  return runItemTransaction(services, async (transaction) => {
    assertCapacity(await getRemainingItemCount(services, transaction), 1);
    return createItemInTransaction(services, transaction, newItem);
  });
}
