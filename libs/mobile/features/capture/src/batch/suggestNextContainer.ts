import type { SqlExecutor } from '@snipstow/core';
import { findItem, listSiblingNames } from '@snipstow/database';
import { isActiveItem, type ItemFields } from '@snipstow/domain';

export type ContainerSuggestion = Pick<ItemFields, 'name' | 'parentId'>;

const NUMBERED_NAME_PATTERN = /^(.*\D|)(\d{1,9})$/;

/**
 * From "Box 13", suggests the sibling "Box 14", or the next number that no sibling has. Returns
 * null unless the container's name ends in a number.
 */
export async function suggestNextContainer(
  database: SqlExecutor,
  containerId: string | null,
): Promise<ContainerSuggestion | null> {
  const container = containerId === null ? undefined : await findItem(database, containerId);
  if (container === undefined || !isActiveItem(container)) return null;
  const [, prefix, digits] = NUMBERED_NAME_PATTERN.exec(container.name) ?? [];
  if (prefix === undefined || digits === undefined) return null;

  const parentId = container.effectiveParentId;
  const siblingNames = new Set(await listSiblingNames(database, parentId, prefix));
  for (let number = Number(digits) + 1; ; number += 1) {
    const name = prefix + String(number).padStart(digits.length, '0');
    if (!siblingNames.has(name)) return { name, parentId };
  }
}
