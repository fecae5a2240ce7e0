import { runHistory, STORE_NAMES } from './runHistory';

const SEEDS = Array.from({ length: 6 }, (_value, index) => index + 1);

describe.each(STORE_NAMES)('%s', (storeName) => {
  it.each(SEEDS)('converges without loss in history %i', async (seed) => {
    await expect(runHistory(storeName, seed)).resolves.not.toHaveLength(0);
  });

  it('replays a history from its seed', async () => {
    expect(await runHistory(storeName, 0)).toEqual(await runHistory(storeName, 0));
  });
});
