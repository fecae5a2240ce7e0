import { createHash } from 'node:crypto';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickValue: <Value>(values: readonly Value[]) => Value;
  pickWeighted: <Entry extends { weight: number }>(entries: readonly Entry[]) => Entry;
  generateId: () => string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator. Hashing `seed` makes the sequences of consecutive seeds unrelated. */
export function createRandom(seed: number): Random {
  let state =
    1 + (createHash('sha256').update(String(seed)).digest().readUInt32BE() % (MODULUS - 1));

  function advanceState(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor((advanceState() / MODULUS) * (max - min + 1));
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
    generateId: () => advanceState().toString(16),
  };
}
