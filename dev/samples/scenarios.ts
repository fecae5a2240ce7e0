import { FREE_ITEM_LIMIT } from '@snipstow/domain';
import { EDGE_CASES } from './edgeCases';
import { HOUSEHOLD } from './household';
import type { SampleItem } from './sampleItem';

export const SCENARIO_NAMES = ['demo', 'empty', 'limit', 'premium', 'large', 'edge'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  listItems: () => SampleItem[];
  isPremium?: boolean;
  isSyncEnabled?: boolean;
}

const LARGE_ITEM_COUNT = 5000;
const ATTIC_CHILD_COUNT = 1000;
const BOX_CHILD_COUNT = 24;

function flattenItems(items: SampleItem[]): SampleItem[] {
  return items.flatMap((item) => [item, ...flattenItems(item.children ?? [])]);
}

const LEAF_ITEMS = flattenItems(HOUSEHOLD).filter((item) => item.children === undefined);

/** Repeats the household's leaf items, with a serial number in each name. */
function createNumberedItems(firstNumber: number, itemCount: number): SampleItem[] {
  return Array.from({ length: itemCount }, (_value, index) => firstNumber + index).flatMap(
    (serialNumber) => {
      const item = LEAF_ITEMS[serialNumber % LEAF_ITEMS.length];
      return item ? { ...item, name: `${item.name} ${serialNumber}` } : [];
    },
  );
}

/** Appends top-level boxes of numbered items until there are `totalCount` items in all. */
function appendBoxes(items: SampleItem[], totalCount: number): SampleItem[] {
  const boxes: SampleItem[] = [];
  let itemCount = flattenItems(items).length;
  while (itemCount < totalCount) {
    const childCount = Math.min(BOX_CHILD_COUNT, totalCount - itemCount - 1);
    const children = createNumberedItems(itemCount, childCount);
    boxes.push({ name: `Box ${boxes.length + 2}`, imageName: 'box', children });
    itemCount += childCount + 1;
  }
  return [...items, ...boxes];
}

function listLargeItems(): SampleItem[] {
  const children = createNumberedItems(1, ATTIC_CHILD_COUNT);
  return appendBoxes(
    [...HOUSEHOLD, { name: 'Attic', imageName: 'door', children }],
    LARGE_ITEM_COUNT,
  );
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  demo: { listItems: () => HOUSEHOLD },
  empty: { listItems: () => [] },
  limit: { listItems: () => appendBoxes(HOUSEHOLD, FREE_ITEM_LIMIT) },
  premium: { listItems: () => HOUSEHOLD, isPremium: true, isSyncEnabled: true },
  large: { listItems: listLargeItems, isPremium: true },
  edge: { listItems: () => [...EDGE_CASES, ...HOUSEHOLD] },
};
