import type { SqlValue } from '@snipstow/core';
import { createSortName, isActiveItem, type ItemRecord, type Placement } from '@snipstow/domain';

export type CellValue = SqlValue | boolean;

export interface Column<Row> {
  name: string;
  getValue: (row: Row) => CellValue;
  /** Returns what a costly value is derived from, so that detecting a change is cheap. */
  getSource?: (row: Row) => CellValue;
}

export const PLACEMENT_COLUMNS: readonly Column<Placement>[] = [
  { name: 'effective_parent_id', getValue: (placement) => placement.effectiveParentId },
  { name: 'repair_reason', getValue: (placement) => placement.repairReason },
];

export const RECORD_COLUMNS: readonly Column<ItemRecord>[] = [
  { name: 'parent_id', getValue: (record) => record.parentId },
  { name: 'name', getValue: (record) => record.name },
  { name: 'note', getValue: (record) => record.note },
  { name: 'tag_names', getValue: (record) => JSON.stringify(record.tagNames) },
  { name: 'is_container', getValue: (record) => record.isContainer },
  { name: 'thumb_path', getValue: (record) => record.thumbPath },
  { name: 'photo_path', getValue: (record) => record.photoPath },
  { name: 'cutout_used', getValue: (record) => record.cutoutUsed },
  { name: 'expiry_date', getValue: (record) => record.expiryDate },
  { name: 'reminder_lead_days', getValue: (record) => record.reminderLeadDays },
  { name: 'created_at', getValue: (record) => record.createdAt },
  { name: 'updated_at', getValue: (record) => record.updatedAt },
  { name: 'last_seen_at', getValue: (record) => record.lastSeenAt },
  { name: 'status', getValue: (record) => record.status },
  { name: 'deleted_at', getValue: (record) => record.deletedAt },
  { name: 'edit_id', getValue: (record) => record.editId },
  { name: 'is_purged', getValue: (record) => record.isPurged },
  { name: 'is_active', getValue: isActiveItem },
  {
    name: 'sort_name',
    getValue: (record) => createSortName(record.name),
    getSource: (record) => record.name,
  },
];

/**
 * Takes a JSON array with one array of cells per row. Without MATERIALIZED, SQLite would serialize
 * a row's array again for each of its columns.
 */
export const WITH_GIVEN_ROWS =
  'WITH given (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))';
