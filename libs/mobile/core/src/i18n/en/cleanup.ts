export const cleanup = {
  badge_one: '{{count, number}} needs attention',
  badge_other: '{{count, number}} need attention',
  position: '{{position}} of {{cardCount}}',
  progress: 'Round progress',
  actions: { discard: 'Discard', skip: 'Skip', move: 'Move', keep: 'Keep' },
  card: {
    score: 'Attention {{score}}',
    unlabeled: 'No name or tags',
    emptyContainer: 'Nothing inside',
  },
  emptyTitle: 'Nothing to review',
  emptyMessage: "Things come up here when they expire or you haven't seen them for a month.",
  summary: {
    title_one: '{{count}} item reviewed',
    title_other: '{{count}} items reviewed',
    counts: { keep: 'Kept', move: 'Moved', discard: 'Discarded', skip: 'Skipped' },
    willDelete_one: '{{count, number}} discarded item will be deleted when you continue.',
    willDelete_other: '{{count, number}} discarded items will be deleted when you continue.',
    willKeep_one: '{{count, number}} item stays in Discarded. You can restore it in Settings.',
    willKeep_other: '{{count, number}} items stay in Discarded. You can restore them in Settings.',
    reviewMore: 'Review {{count}} more',
  },
  deletion: {
    title_one: 'Delete the discarded item?',
    title_other: 'Delete {{count, number}} discarded items?',
  },
} as const;
