import type { CleanupRound, Decision } from '@snipstow/feature-cleanup';
import { durationsMs } from '@snipstow/ui';
import { useEffect, useEffectEvent, useState } from 'react';

// Outlasts the exit animation and a double tap, whose second tap must not reach the next card.
const EXIT_DURATION_MS = durationsMs.long + durationsMs.short;

interface Exit {
  itemId: string;
  decision: Decision;
}

export interface CardExit {
  exit: Exit | null;
  /** True while a card leaves or a change is saved. Further input is ignored meanwhile. */
  isBusy: boolean;
  startExit: (exit: Exit) => void;
}

/** Lets a card leave the stack, then saves its decision. If saving fails, the card returns. */
export function useCardExit(round: CleanupRound): CardExit {
  const [exit, setExit] = useState<Exit | null>(null);
  const saveDecision = useEffectEvent(({ itemId, decision }: Exit) =>
    round.reviewCard(itemId, decision, () => setExit(null)),
  );

  useEffect(() => {
    if (exit === null) return;
    const timer = setTimeout(() => saveDecision(exit), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exit]);

  return { exit, isBusy: exit !== null || round.isSaving, startExit: setExit };
}
