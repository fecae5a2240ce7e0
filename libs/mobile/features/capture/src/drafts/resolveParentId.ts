import type { Services } from '@snipstow/core';
import { findMoveViolation, NEW_ITEM_SUBTREE } from '@snipstow/domain';
import { loadDestination } from '@snipstow/feature-items';

/** A photo whose container became invalid after the shot is saved at the top level. */
export async function resolveParentId(
  { database }: Pick<Services, 'database'>,
  parentId: string | null,
): Promise<string | null> {
  const destination = await loadDestination(database, parentId);
  return findMoveViolation(NEW_ITEM_SUBTREE, destination) === null ? parentId : null;
}
