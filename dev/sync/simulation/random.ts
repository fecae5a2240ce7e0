import { createHash } from 'node:crypto';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickValue: <Value>(values: readonly Value[]) => Value;
  pickWeighted: <Entry extends { weight: number }>(entries: readonly Entry[]) => Entry;
  generateId: () => string;
}

/** Hashes a counter, so equal seeds give equal sequences on every machine. */
export function createRandom(seed: number): Random {
  let drawCount = 0;

  function drawBytes(): Buffer {
    return createHash('sha256').update(`${seed}:${drawCount++}`).digest();
  }

  function getInteger(min: number, max: number): number {
    return min + (drawBytes().readUIntBE(0, 6) % (max - min + 1));
  }

  function pickValue<Value>(values: readonly Value[]): Value {
    const value = values[getInteger(0, values.length - 1)];
    if (value === undefined) throw new Error('values is empty');
    return value;
  }

  return {
    getInteger,
    pickValue,
    getBoolean: (probability) => getInteger(0, 999) < probability * 1000,
    pickWeighted: (entries) =>
      pickValue(entries.flatMap((entry) => Array.from({ length: entry.weight }, () => entry))),
    generateId: () => drawBytes().toString('hex', 0, 6),
  };
}
