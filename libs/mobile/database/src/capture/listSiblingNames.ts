import type { SqlExecutor } from '@snipstow/core';
import { selectValues } from '../sql';

/** Returns the names that start with `namePrefix` among the active children of `parentId`. */
export function listSiblingNames(
  executor: SqlExecutor,
  parentId: string | null,
  namePrefix: string,
): Promise<string[]> {
  return selectValues(
    executor,
    'SELECT name FROM items WHERE effective_parent_id IS ? AND is_active = 1 AND instr(name, ?) = 1',
    [parentId, namePrefix],
  );
}
