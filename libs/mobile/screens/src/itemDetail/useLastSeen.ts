import { useServices, useToday } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { useMarkSeenMutation } from '@snipstow/feature-items';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../format/dates';

export interface LastSeen {
  text: string;
  isMarked: boolean;
  markSeen: () => void;
}

/** Opening an item counts as seeing it, but the earlier date stays on screen until "Mark seen". */
export function useLastSeen(item: Item): LastSeen {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const today = useToday();
  const { mutate: markItemSeen } = useMarkSeenMutation();
  const [previousLastSeenAt] = useState(item.lastSeenAt);
  const [isMarked, setIsMarked] = useState(false);

  useEffect(() => markItemSeen(item.id), [markItemSeen, item.id]);

  function handleMarked(): void {
    haptics.playEffect('success');
    setIsMarked(true);
  }

  return {
    text: isMarked
      ? t('items.detail.seenJustNow')
      : t('items.detail.lastSeen', { when: formatRelativeDate(t, previousLastSeenAt, today) }),
    isMarked,
    markSeen: () => markItemSeen(item.id, { onSuccess: handleMarked }),
  };
}
