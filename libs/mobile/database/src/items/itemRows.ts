import type { SqlExecutor, SqlValue } from '@snipstow/core';
import type { Item } from '@snipstow/domain';

export const ITEM_COLUMNS = `
  items.id,
  items.parent_id AS parentId,
  items.name,
  items.note,
  items.tag_names AS tagNames,
  items.is_container AS isContainer,
  items.thumb_path AS thumbPath,
  items.photo_path AS photoPath,
  items.cutout_used AS cutoutUsed,
  items.expiry_date AS expiryDate,
  items.reminder_lead_days AS reminderLeadDays,
  items.created_at AS createdAt,
  items.updated_at AS updatedAt,
  items.last_seen_at AS lastSeenAt,
  items.status,
  items.deleted_at AS deletedAt,
  items.edit_id AS editId,
  items.is_purged AS isPurged,
  items.effective_parent_id AS effectiveParentId,
  items.repair_reason AS repairReason,
  items.child_count AS childCount`;

interface EncodedFields {
  tagNames: string;
  isContainer: number;
  cutoutUsed: number;
  isPurged: number;
}

export type ItemRow = Omit<Item, keyof EncodedFields> & EncodedFields;

export function parseItemRow(row: ItemRow): Item {
  return {
    ...row,
    tagNames: JSON.parse(row.tagNames) as string[],
    isContainer: row.isContainer === 1,
    cutoutUsed: row.cutoutUsed === 1,
    isPurged: row.isPurged === 1,
  };
}

/** `clauses` is the statement from `FROM` onward. */
export async function selectItems(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Item[]> {
  const rows = await executor.execute<ItemRow>(`SELECT ${ITEM_COLUMNS} ${clauses}`, parameters);
  return rows.map(parseItemRow);
}
