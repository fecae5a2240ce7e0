import { useServices } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createItem, type NewItem } from '../createItem';
import { markItemSeen } from '../lastSeen';
import { deleteItems, type ChildPolicy, type Removal } from '../removeItems';
import { restoreDiscardedItems } from '../restoreItems';
import { updateItem, type ItemUpdate, type UpdateResult } from '../updateItem';

export function useCreateItemMutation(): UseMutationResult<Item, Error, NewItem> {
  const services = useServices();
  return useMutation({
    mutationFn: (newItem) => createItem(services, newItem),
    meta: { showsErrorInline: true },
  });
}

export function useUpdateItemMutation(): UseMutationResult<
  UpdateResult,
  Error,
  { itemId: string; update: ItemUpdate }
> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ itemId, update }) => updateItem(services, itemId, update),
    meta: { showsErrorInline: true },
  });
}

export function useMarkSeenMutation(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (itemId) => markItemSeen(services, itemId) });
}

export function useDeleteItemsMutation(): UseMutationResult<
  Removal,
  Error,
  { itemIds: readonly string[]; childPolicy: ChildPolicy }
> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ itemIds, childPolicy }) => deleteItems(services, itemIds, childPolicy),
  });
}

export function useRestoreDiscardedMutation(): UseMutationResult<number, Error, readonly string[]> {
  const services = useServices();
  return useMutation({ mutationFn: (itemIds) => restoreDiscardedItems(services, itemIds) });
}
