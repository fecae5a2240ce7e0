import { itemFieldsSchema } from '@snipstow/domain';
import {
  useBatchEntries,
  useSaveBatchDetailsMutation,
  type BatchEntry,
} from '@snipstow/feature-capture';
import { useState } from 'react';
import { listEnteredTagNames, type TagInput } from '../../itemForm/formValues';

interface NamingPass {
  entries: BatchEntry[];
  index: number;
  name: string;
  tags: TagInput;
  hasInput: boolean;
  hasUnsavedInput: boolean;
  isValid: boolean;
  isFinishing: boolean;
  error: Error | null;
  setName: (name: string) => void;
  setTags: (tags: TagInput) => void;
  /** Saves the current name in the background, so typing never waits for the queue. */
  showEntry: (index: number) => void;
  finishPass: (onSaved: () => void) => void;
}

const detailsSchema = itemFieldsSchema.pick({ name: true, tagNames: true });

function getStoredName(entry: BatchEntry | undefined): string {
  return entry?.status === 'saved' ? entry.item.name : '';
}

export function useNamingPass(): NamingPass {
  const entries = useBatchEntries().filter((entry) => entry.status !== 'rejected');
  const nameMutation = useSaveBatchDetailsMutation();
  const finishMutation = useSaveBatchDetailsMutation();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [namesByEntryId, setNamesByEntryId] = useState<Record<string, string>>({});
  const [tags, setTags] = useState<TagInput>({ tagNames: [], text: '' });

  const index = Math.min(requestedIndex, entries.length - 1);
  const entryId = entries[index]?.id ?? '';
  const name = namesByEntryId[entryId] ?? getStoredName(entries[index]);
  const tagNames = listEnteredTagNames(tags);
  const isValid = detailsSchema.safeParse({ name, tagNames }).success;
  const hasUnsavedName = entries.some((entry) => {
    const typedName = namesByEntryId[entry.id];
    return typedName !== undefined && typedName.trim() !== getStoredName(entry);
  });

  return {
    entries,
    index,
    name,
    tags,
    isValid,
    setTags,
    hasInput: tagNames.length > 0 || Object.keys(namesByEntryId).length > 0,
    hasUnsavedInput: tagNames.length > 0 || hasUnsavedName,
    isFinishing: finishMutation.isPending,
    error: finishMutation.error ?? nameMutation.error,
    setName: (typedName) => setNamesByEntryId({ ...namesByEntryId, [entryId]: typedName }),
    showEntry: (nextIndex) => {
      if (!isValid) return;
      nameMutation.mutate({ namesByEntryId: { [entryId]: name }, tagNames: [] });
      setRequestedIndex(nextIndex);
    },
    finishPass: (onSaved) => {
      if (isValid) finishMutation.mutate({ namesByEntryId, tagNames }, { onSuccess: onSaved });
    },
  };
}
