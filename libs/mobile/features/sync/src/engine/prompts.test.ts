import { eraseFakeAccount, getFakeAccount } from '@snipstow/dev/fakeSyncStore';
import { activateSync, listCalledMethods, startEngine } from '@snipstow/dev/sync/syncTesting';
import { relaunchServices } from '@snipstow/dev/testing';
import { listImagePaths } from '@snipstow/domain';
import { updateItem } from '@snipstow/feature-items';
import { createSyncEngine } from './createSyncEngine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('rule 13: a changed account', () => {
  async function changeAccount() {
    const context = await startEngine();
    context.services.syncStore.setAccountId('second');
    await updateItem(context.services, context.item.id, { name: 'Crate' });
    await context.syncInMode('succeed');
    return { ...context, account: getFakeAccount(context.services.cloud, 'second') };
  }

  it('pauses sync before any pull or upload', async () => {
    const { services, getState } = await changeAccount();

    expect(getState().failure).toBe('accountChanged');
    expect(listCalledMethods(services)).toEqual(['signedIn', 'getAccountId']);
  });

  it('receives every item and image after approval', async () => {
    const { engine, item, account } = await changeAccount();

    await engine.approveUpload();
    await jest.advanceTimersByTimeAsync(0);

    expect(Object.keys(account.entriesById)).toEqual([item.id]);
    expect(Object.keys(account.files)).toEqual(listImagePaths(item));
  });

  it('asks again if the account changes once more before the approval', async () => {
    const { services, engine, getState } = await changeAccount();
    services.syncStore.setAccountId('third');

    await engine.approveUpload();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().failure).toBe('accountChanged');
  });
});

describe('erased cloud data', () => {
  async function eraseCloud() {
    const context = await startEngine();
    const account = getFakeAccount(context.services.cloud);
    eraseFakeAccount(account);
    await context.syncInMode('succeed');
    return { ...context, account };
  }

  it('turns sync off and asks', async () => {
    const { services, getState } = await eraseCloud();

    expect(services.settingsStore.getState().isSyncEnabled).toBe(false);
    expect(getState()).toMatchObject({ status: 'off', isCloudErased: true });
  });

  it('still asks after a relaunch', async () => {
    const { services } = await eraseCloud();
    const engine = createSyncEngine(relaunchServices(services));

    engine.startListening();
    await jest.advanceTimersByTimeAsync(0);

    expect(engine.stateStore.getState().isCloudErased).toBe(true);
  });

  it('is uploaded again after approval', async () => {
    const { engine, item, account } = await eraseCloud();

    await engine.approveUpload();
    await jest.advanceTimersByTimeAsync(0);

    expect(account.entriesById[item.id]?.record).toMatchObject({ editId: item.editId });
    expect(Object.keys(account.files)).toHaveLength(2);
  });

  it('asks again when the user declines and later turns sync on', async () => {
    const { services, engine, account, getState } = await eraseCloud();
    await engine.declineUpload();

    activateSync(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().isCloudErased).toBe(true);
    expect(account.entriesById).toEqual({});
  });
});
