import { runHistory, STORE_NAMES, type StoreName } from '@snipstow/dev/sync/simulation/runHistory';
import { Violation } from '@snipstow/dev/sync/simulation/violation';
import type { Item } from '@snipstow/domain';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const PROGRESS_INTERVAL = 500;

const optionsSchema = z.object({
  histories: z.coerce.number().int().positive(),
  seed: z.coerce.number().int(),
  store: z.array(z.enum(STORE_NAMES)),
});

function incrementCount(counts: Record<string, number>, key: string): void {
  counts[key] = (counts[key] ?? 0) + 1;
}

/** Shows that the histories reach the rare states. */
function listRareStates(items: readonly Item[]): Set<string> {
  return new Set(items.flatMap((item) => (item.isPurged ? 'purged' : (item.repairReason ?? []))));
}

async function simulateStore(
  storeName: StoreName,
  firstSeed: number,
  historyCount: number,
): Promise<void> {
  const failureCounts: Record<string, number> = {};
  const finalStateCounts: Record<string, number> = {};
  for (let index = 0; index < historyCount; index += 1) {
    const seed = firstSeed + index;
    try {
      const items = await runHistory(storeName, seed);
      for (const state of listRareStates(items)) incrementCount(finalStateCounts, state);
    } catch (error) {
      const isViolation = error instanceof Violation;
      incrementCount(failureCounts, isViolation ? error.code : 'unexpectedError');
      console.error(`${storeName} seed ${seed}:`, isViolation ? error.message : error);
      process.exitCode = 1;
    }
    if ((index + 1) % PROGRESS_INTERVAL === 0) console.log(`${storeName}: ${index + 1} histories`);
  }
  console.log({ storeName, firstSeed, historyCount, failureCounts, finalStateCounts });
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      histories: { type: 'string', default: '5000' },
      seed: { type: 'string', default: '1' },
      store: { type: 'string', multiple: true, default: STORE_NAMES },
    },
  });
  const { histories, seed, store } = optionsSchema.parse(values);
  for (const storeName of store) await simulateStore(storeName, seed, histories);
}

void main();
