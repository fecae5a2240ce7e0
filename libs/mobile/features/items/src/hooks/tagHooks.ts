import { useServices } from '@snipstow/core';
import { listTags, listTagsOfItems } from '@snipstow/database';
import type { Tag } from '@snipstow/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { addTagsToItems, deleteTag, removeTagFromItems, renameTag } from '../tags';
import { useArchiveQuery } from './useArchiveQuery';

type TagMutation<Variables> = UseMutationResult<void, Error, Variables>;

export function useTagsQuery(): UseQueryResult<Tag[]> {
  return useArchiveQuery(['tags'], listTags);
}

export function useTagsOfItemsQuery(itemIds: readonly string[]): UseQueryResult<Tag[]> {
  return useArchiveQuery(['tagsOfItems', itemIds], (database) =>
    listTagsOfItems(database, itemIds),
  );
}

export function useAddTagsMutation(): TagMutation<{
  itemIds: readonly string[];
  tagNames: readonly string[];
}> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ itemIds, tagNames }) => addTagsToItems(services, itemIds, tagNames),
  });
}

export function useRemoveTagMutation(): TagMutation<{ itemIds: readonly string[]; tagId: string }> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ itemIds, tagId }) => removeTagFromItems(services, itemIds, tagId),
  });
}

export function useRenameTagMutation(): TagMutation<{ tagId: string; newName: string }> {
  const services = useServices();
  return useMutation({ mutationFn: ({ tagId, newName }) => renameTag(services, tagId, newName) });
}

export function useDeleteTagMutation(): TagMutation<string> {
  const services = useServices();
  return useMutation({ mutationFn: (tagId) => deleteTag(services, tagId) });
}
