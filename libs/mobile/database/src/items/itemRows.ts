import type { SqlExecutor, SqlValue } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import type { Page } from '../page';
import { selectJsonRows, toJsonBoolean, type SqlFragment } from '../sql';

/** The arguments of the `json_object` call that builds an `Item`. */
export const ITEM_FIELDS = `
  'id', items.id,
  'parentId', items.parent_id,
  'name', items.name,
  'note', items.note,
  'tagNames', json(items.tag_names),
  'isContainer', ${toJsonBoolean('items.is_container')},
  'thumbPath', items.thumb_path,
  'photoPath', items.photo_path,
  'cutoutUsed', ${toJsonBoolean('items.cutout_used')},
  'expiryDate', items.expiry_date,
  'reminderLeadDays', items.reminder_lead_days,
  'createdAt', items.created_at,
  'updatedAt', items.updated_at,
  'lastSeenAt', items.last_seen_at,
  'status', items.status,
  'deletedAt', items.deleted_at,
  'editId', items.edit_id,
  'isPurged', ${toJsonBoolean('items.is_purged')},
  'effectiveParentId', items.effective_parent_id,
  'repairReason', items.repair_reason,
  'childCount', items.child_count`;

/** `clauses` is the statement from `FROM` onward. */
export function selectItems(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Item[]> {
  return selectJsonRows(executor, `SELECT json_object(${ITEM_FIELDS}) ${clauses}`, parameters);
}

/** `rowIdQuery` selects `row_id` in order. SQLite sorts and skips ids, and builds only the page. */
export function selectPageOfItems(
  executor: SqlExecutor,
  rowIdQuery: SqlFragment,
  { limit, offset }: Page,
): Promise<Item[]> {
  const clauses = `FROM (${rowIdQuery.sql} LIMIT ? OFFSET ?) CROSS JOIN items USING (row_id)`;
  return selectItems(executor, clauses, [...rowIdQuery.parameters, limit, offset]);
}
