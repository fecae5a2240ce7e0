/** Bounds the records in one push, and the transfers that the end of the process can waste. */
export const BATCH_SIZE = 200;

// A transfer is up to 3 sequential requests, so one at a time would leave the connection idle.
const CONCURRENT_TRANSFER_COUNT = 4;

export function splitIntoBatches<Value>(
  values: readonly Value[],
  batchSize = BATCH_SIZE,
): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_value, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** After a failure it starts no further transfer, and rejects once the started ones have settled. */
export async function runTransfers<Value>(
  values: readonly Value[],
  transferValue: (value: Value) => Promise<void>,
): Promise<void> {
  const queue = [...values];
  const errors: unknown[] = [];

  async function drainQueue(): Promise<void> {
    for (let value = queue.shift(); value !== undefined; value = queue.shift()) {
      await transferValue(value).catch((error: unknown) => errors.push(error));
      if (errors.length > 0) return;
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_TRANSFER_COUNT }, drainQueue));
  if (errors.length > 0) throw errors[0];
}
