import type { SqlValue } from '@snipstow/core';
import { createSortName, isActiveItem, type ItemRecord, type Placement } from '@snipstow/domain';

export type CellValue = SqlValue | boolean;

/** `getSource` returns what a costly value is derived from, so that detecting a change is cheap. */
export type Column<Row> = [
  name: string,
  getValue: (row: Row) => CellValue,
  getSource?: (row: Row) => CellValue,
];

export const PLACEMENT_COLUMNS: readonly Column<Placement>[] = [
  ['effective_parent_id', (placement) => placement.effectiveParentId],
  ['repair_reason', (placement) => placement.repairReason],
];

export const RECORD_COLUMNS: readonly Column<ItemRecord>[] = [
  ['parent_id', (record) => record.parentId],
  ['name', (record) => record.name],
  ['note', (record) => record.note],
  ['tag_names', (record) => JSON.stringify(record.tagNames)],
  ['is_container', (record) => record.isContainer],
  ['thumb_path', (record) => record.thumbPath],
  ['photo_path', (record) => record.photoPath],
  ['cutout_used', (record) => record.cutoutUsed],
  ['expiry_date', (record) => record.expiryDate],
  ['reminder_lead_days', (record) => record.reminderLeadDays],
  ['created_at', (record) => record.createdAt],
  ['updated_at', (record) => record.updatedAt],
  ['last_seen_at', (record) => record.lastSeenAt],
  ['status', (record) => record.status],
  ['deleted_at', (record) => record.deletedAt],
  ['edit_id', (record) => record.editId],
  ['is_purged', (record) => record.isPurged],
  ['is_active', isActiveItem],
  ['sort_name', (record) => createSortName(record.name), (record) => record.name],
];

/**
 * Takes a JSON array with one array of cells per row. Without MATERIALIZED, SQLite would serialize
 * a row's array again for each of its columns.
 */
export const WITH_GIVEN_ROWS =
  'WITH given (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))';
