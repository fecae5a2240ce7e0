import type { SqlExecutor } from '@snipstow/core';
import type { ItemRecord, Placement } from '@snipstow/domain';
import { joinSql, type SqlFragment } from '../sql';
import {
  PLACEMENT_COLUMNS,
  RECORD_COLUMNS,
  WITH_GIVEN_ROWS,
  type CellValue,
  type Column,
} from './itemColumns';

export interface RowChange<Row> {
  previous: Row;
  next: Row;
}

export type ItemPlacement = Placement & { id: string };

interface ColumnUpdate {
  name: string;
  /** One value per updated row. */
  values: CellValue[];
}

function listItemIds(changes: readonly RowChange<{ id: string }>[]): string[] {
  return changes.map(({ next }) => next.id);
}

/** Omits unchanged columns, because SQLite rewrites every index on an assigned column. */
function listColumnUpdates<Row>(
  columns: readonly Column<Row>[],
  changes: readonly RowChange<Row>[],
): ColumnUpdate[] {
  return columns
    .filter(({ getValue, getSource = getValue }) =>
      changes.some(({ previous, next }) => getSource(previous) !== getSource(next)),
    )
    .map(({ name, getValue }) => ({ name, values: changes.map(({ next }) => getValue(next)) }));
}

function listRecordUpdates(
  edits: readonly RowChange<ItemRecord>[],
  marksDirty: boolean,
): ColumnUpdate[] {
  const updates = listColumnUpdates(RECORD_COLUMNS, edits);
  if (!marksDirty || updates.length === 0) return updates;
  return [...updates, { name: 'is_dirty', values: edits.map(() => true) }];
}

async function updateColumns(
  executor: SqlExecutor,
  itemIds: readonly string[],
  updates: readonly ColumnUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  // A bulk action gives all rows the same value, which is then sent once.
  const varyingUpdates = updates.filter(({ values }) =>
    values.some((value) => value !== values[0]),
  );
  const rows = itemIds.map((id, index) => [
    id,
    ...varyingUpdates.map(({ values }) => values[index]),
  ]);

  function buildAssignment(update: ColumnUpdate): SqlFragment {
    const index = varyingUpdates.indexOf(update);
    // A shared value is also sent as JSON, so that `->>` converts both kinds alike.
    return index === -1
      ? { sql: `${update.name} = ? ->> '$'`, parameters: [JSON.stringify(update.values[0])] }
      : { sql: `${update.name} = cells ->> ${index + 1}`, parameters: [] };
  }

  const assignments = joinSql(updates.map(buildAssignment), ', ');
  await executor.execute(
    `${WITH_GIVEN_ROWS} UPDATE items SET ${assignments.sql} FROM given WHERE items.id = cells ->> 0`,
    [JSON.stringify(rows), ...assignments.parameters],
  );
}

/**
 * Like `insertItemRows`, for rows that hold `previous`. A row that is in both `edits` and
 * `relocations` is written once. Only an edit sets the dirty flag, and nothing here clears it.
 */
export async function updateItemRows(
  executor: SqlExecutor,
  edits: readonly RowChange<ItemRecord>[],
  relocations: readonly RowChange<ItemPlacement>[],
  { marksDirty }: { marksDirty: boolean },
): Promise<void> {
  const editedIds = new Set(listItemIds(edits));
  const relocationsById = new Map(relocations.map((change) => [change.next.id, change]));

  const unpairedEdits = edits.filter(({ next }) => !relocationsById.has(next.id));
  await updateColumns(
    executor,
    listItemIds(unpairedEdits),
    listRecordUpdates(unpairedEdits, marksDirty),
  );

  const unpairedRelocations = relocations.filter(({ next }) => !editedIds.has(next.id));
  await updateColumns(
    executor,
    listItemIds(unpairedRelocations),
    listColumnUpdates(PLACEMENT_COLUMNS, unpairedRelocations),
  );

  const pairedEdits = edits.filter(({ next }) => relocationsById.has(next.id));
  const pairedRelocations = pairedEdits.flatMap(({ next }) => relocationsById.get(next.id) ?? []);
  await updateColumns(executor, listItemIds(pairedEdits), [
    ...listRecordUpdates(pairedEdits, marksDirty),
    ...listColumnUpdates(PLACEMENT_COLUMNS, pairedRelocations),
  ]);
}
