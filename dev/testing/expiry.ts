import {
  addCalendarDays,
  toLocalDate,
  type AttentionCriteria,
  type Item,
  type ItemFields,
} from '@snipstow/domain';
import { mergeItemRecords } from '@snipstow/feature-items';
import { lightFormat } from 'date-fns/lightFormat';
import { applyRemoteEdit } from './items';
import type { TestServices } from './createTestServices';
import { insertItem } from './insertItem';

export function getCriteria({ clock, settingsStore }: TestServices): AttentionCriteria {
  const { attentionThreshold } = settingsStore.getState();
  return { today: toLocalDate(clock.getTime()), attentionThreshold };
}

/** By default the item has a name and is no container, so only its age adds to its score. */
export async function insertUnseenItem(
  services: TestServices,
  unseenDayCount: number,
  fields: Partial<ItemFields> = {},
): Promise<Item> {
  services.clock.advanceDays(-unseenDayCount);
  const item = await insertItem(services, { name: 'Lamp', isContainer: false, ...fields });
  services.clock.advanceDays(unseenDayCount);
  return item;
}

/** Inserts "Sock", which hierarchy repair shows at the top level because its parent is missing. */
export async function insertRepairedItem(services: TestServices): Promise<Item> {
  const item = await insertUnseenItem(services, 0, { name: 'Sock' });
  await applyRemoteEdit(services, item, { parentId: services.idGenerator.generateId() });
  return item;
}

/** Inserts "Item 1" to "Item N", which expire on consecutive days and remind on the day. */
export async function insertDatedItems(
  services: TestServices,
  firstExpiryDate: string,
  itemCount: number,
): Promise<void> {
  const cabinet = await insertItem(services, { name: 'Cabinet', reminderLeadDays: 0 });
  const records = Array.from({ length: itemCount }, (_, index) => ({
    ...cabinet,
    id: services.idGenerator.generateId(),
    parentId: cabinet.id,
    name: `Item ${index + 1}`,
    expiryDate: addCalendarDays(firstExpiryDate, index),
  }));
  await services.database.runTransaction((transaction) =>
    mergeItemRecords(transaction, records, 'cloud'),
  );
}

/** Describes each pending notification by its local time and title. */
export function listPendingNotifications({ notificationScheduler }: TestServices): string[] {
  return notificationScheduler
    .listPending()
    .map(({ fireAt, title }) => `${lightFormat(fireAt, 'yyyy-MM-dd HH:mm')} ${title}`);
}

export function listDeliveredTitles({ notificationScheduler }: TestServices): string[] {
  return notificationScheduler.listDelivered().map(({ title }) => title);
}
