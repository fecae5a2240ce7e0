import { useServices } from '@snipstow/core';
import { findNextUndatedChild, type NextUndatedChild } from '@snipstow/database';
import type { LocalDate, Item } from '@snipstow/domain';
import { ARCHIVE_QUERY_KEY, useUpdateItemMutation } from '@snipstow/feature-items';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

export interface DateEntryStep {
  item: Item;
  /** Null skips the item. */
  expiryDate: LocalDate | null;
}

interface DateEntry {
  nextItemQuery: UseQueryResult<NextUndatedChild | null>;
  lastStep: DateEntryStep | undefined;
  saveError: Error | null;
  submitStep: (step: DateEntryStep) => void;
  undoLastStep: () => void;
}

export function useDateEntry(containerId: string | null): DateEntry {
  const { database, haptics } = useServices();
  const updateMutation = useUpdateItemMutation();
  const [steps, setSteps] = useState<DateEntryStep[]>([]);
  const handledIds = steps.map((step) => step.item.id);
  const nextItemQuery = useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'nextUndatedChild', containerId, handledIds],
    queryFn: () => findNextUndatedChild(database, containerId, handledIds),
    placeholderData: keepPreviousData,
  });
  // Until the next item has loaded, a tap would apply to the previous one.
  const isBusy = updateMutation.isPending || nextItemQuery.isPlaceholderData;
  const lastStep = steps.at(-1);

  /** Stores `expiryDate` unless `step` is a skip, then continues with `nextSteps`. */
  function commitSteps(
    nextSteps: DateEntryStep[],
    step: DateEntryStep,
    expiryDate: LocalDate | null,
  ): void {
    function handleSaved(): void {
      haptics.playEffect('selection');
      setSteps(nextSteps);
    }

    if (isBusy) return;
    if (step.expiryDate === null) {
      updateMutation.reset();
      handleSaved();
    } else {
      updateMutation.mutate(
        { itemId: step.item.id, update: { expiryDate } },
        { onSuccess: handleSaved },
      );
    }
  }

  return {
    nextItemQuery,
    lastStep,
    saveError: updateMutation.error,
    submitStep: (step) => commitSteps([...steps, step], step, step.expiryDate),
    undoLastStep: () => lastStep && commitSteps(steps.slice(0, -1), lastStep, null),
  };
}
