import {
  mergeWithStoredRecord,
  SyncError,
  type PullPage,
  type SyncCallOptions,
  type SyncErrorCode,
  type SyncStore,
} from '@snipstow/core';
import type { MemoryFileStore } from './memoryFileStore';

export const DEFAULT_ACCOUNT_ID = 'test-account';
const DEFAULT_PAGE_SIZE = 200;
export const RETRY_AFTER_MS = 60_000;

interface FakeEntry {
  sequence: number;
  record: unknown;
}

interface FakeAccount {
  /** Counts erasures. */
  generation: number;
  /** True from an erasure until a device pulls without a cursor. */
  isErased: boolean;
  /** Counts cursor expirations. */
  cursorEpoch: number;
  /** The record id of each write. A write's sequence is its index plus 1. */
  writtenIds: string[];
  entriesById: Record<string, FakeEntry>;
  files: Record<string, Uint8Array>;
}

/** The state that all devices share. It supports structured cloning, so IndexedDB can store it. */
export interface FakeCloud {
  accountsById: Record<string, FakeAccount>;
}

export type FakeSyncMode =
  | 'succeed'
  | 'hang'
  /** Reads succeed. A write takes effect, then hangs. */
  | 'hangAfterWrite'
  | 'offline'
  | 'refuse'
  | 'rateLimited'
  /** `push` and `putFile` fail. */
  | 'quotaExceeded'
  | 'signedOut';

interface FakeSyncCall {
  method: Exclude<keyof SyncStore, 'provider'>;
  recordIds?: string[];
  imagePath?: string;
}

export interface FakeSyncStore extends SyncStore {
  /** Every call in order, failed ones included. */
  calls: FakeSyncCall[];
  getMode: () => FakeSyncMode;
  setMode: (mode: FakeSyncMode) => void;
  setAccountId: (accountId: string) => void;
  setPageSize: (pageSize: number) => void;
}

const ERROR_CODE_BY_MODE: Partial<Record<FakeSyncMode, SyncErrorCode>> = {
  offline: 'offline',
  refuse: 'refused',
  rateLimited: 'rateLimited',
};

export function createFakeCloud(): FakeCloud {
  return { accountsById: {} };
}

export function getFakeAccount(cloud: FakeCloud, accountId = DEFAULT_ACCOUNT_ID): FakeAccount {
  return (cloud.accountsById[accountId] ??= {
    generation: 0,
    isErased: false,
    cursorEpoch: 0,
    writtenIds: [],
    entriesById: {},
    files: {},
  });
}

/** Stores `record` without merging or validation. */
export function putFakeRecord(account: FakeAccount, id: string, record: unknown): void {
  account.writtenIds.push(id);
  account.entriesById[id] = { sequence: account.writtenIds.length, record };
}

/** Simulates the user deleting the app's data in the cloud account's settings. */
export function eraseFakeAccount(account: FakeAccount): void {
  account.generation += 1;
  account.isErased = true;
  account.entriesById = {};
  account.files = {};
}

export function expireFakeCursors(account: FakeAccount): void {
  account.cursorEpoch += 1;
}

function listEntriesAfter(account: FakeAccount, sequence: number, maxCount: number): FakeEntry[] {
  const { entriesById, writtenIds } = account;
  const entries: FakeEntry[] = [];
  for (let index = sequence; index < writtenIds.length && entries.length < maxCount; index += 1) {
    const entry = entriesById[writtenIds[index] ?? ''];
    if (entry?.sequence === index + 1) entries.push(entry);
  }
  return entries;
}

function readPage(account: FakeAccount, since: string | null, pageSize: number): PullPage {
  const [generation, cursorEpoch, sequence = 0] = since?.split(':').map(Number) ?? [];
  if (since !== null && generation !== account.generation) {
    throw new SyncError('cloudDataErased', `cursor ${since} precedes an erasure`);
  }
  account.isErased = false;
  const startSequence = cursorEpoch === account.cursorEpoch ? sequence : 0;
  const unreadEntries = listEntriesAfter(account, startSequence, pageSize + 1);
  const entries = unreadEntries.slice(0, pageSize);
  const endSequence = entries.at(-1)?.sequence ?? startSequence;
  return {
    records: entries.map((entry) => entry.record),
    cursor: [account.generation, account.cursorEpoch, endSequence].join(':'),
    hasMore: unreadEntries.length > pageSize,
  };
}

export async function hangUntilAborted(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
  throw new SyncError('offline', 'the call was aborted');
}

/** Creates one device's connection to `cloud`. */
export function createFakeSyncStore(
  cloud: FakeCloud,
  fileStore: MemoryFileStore,
  provider: SyncStore['provider'] = 'iCloud',
): FakeSyncStore {
  const calls: FakeSyncCall[] = [];
  let mode: FakeSyncMode = 'succeed';
  let pageSize = DEFAULT_PAGE_SIZE;
  let accountId = DEFAULT_ACCOUNT_ID;
  let expectedAccountId = DEFAULT_ACCOUNT_ID;

  async function startCall(call: FakeSyncCall, options: SyncCallOptions): Promise<void> {
    calls.push(call);
    if (mode === 'hang') await hangUntilAborted(options.signal);
    const isRejectedAsSignedOut = mode === 'signedOut' && call.method !== 'signedIn';
    const code = isRejectedAsSignedOut ? 'signedOut' : ERROR_CODE_BY_MODE[mode];
    if (code === undefined) return;
    const retryAfterMs = code === 'rateLimited' ? RETRY_AFTER_MS : undefined;
    throw new SyncError(code, `${call.method} failed in mode ${mode}`, { retryAfterMs });
  }

  async function openAccount(call: FakeSyncCall, options: SyncCallOptions): Promise<FakeAccount> {
    await startCall(call, options);
    if (accountId !== expectedAccountId) {
      throw new SyncError('accountChanged', `account ${expectedAccountId} changed to ${accountId}`);
    }
    const account = getFakeAccount(cloud, accountId);
    if (account.isErased && call.method !== 'pull') {
      throw new SyncError('cloudDataErased', `account ${accountId} was erased`);
    }
    return account;
  }

  async function runWrite(
    call: FakeSyncCall,
    options: SyncCallOptions,
    applyWrite: (account: FakeAccount) => void | Promise<void>,
  ): Promise<void> {
    const account = await openAccount(call, options);
    if (mode === 'quotaExceeded' && call.method !== 'deleteFile') {
      throw new SyncError('quotaExceeded', `${call.method} failed in mode ${mode}`);
    }
    await applyWrite(account);
    if (mode === 'hangAfterWrite') await hangUntilAborted(options.signal);
  }

  return {
    provider,
    calls,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setAccountId(nextAccountId) {
      accountId = nextAccountId;
    },
    setPageSize(nextPageSize) {
      pageSize = nextPageSize;
    },
    async signedIn(options) {
      await startCall({ method: 'signedIn' }, options);
      return mode !== 'signedOut';
    },
    async signIn() {
      calls.push({ method: 'signIn' });
      if (mode === 'signedOut') mode = 'succeed';
    },
    async getAccountId(options) {
      await startCall({ method: 'getAccountId' }, options);
      expectedAccountId = accountId;
      return accountId;
    },
    async pull(since, options) {
      return readPage(await openAccount({ method: 'pull' }, options), since, pageSize);
    },
    push: (changes, options) =>
      runWrite({ method: 'push', recordIds: changes.map(({ id }) => id) }, options, (account) => {
        for (const change of changes) {
          const storedRecord = account.entriesById[change.id]?.record;
          putFakeRecord(account, change.id, mergeWithStoredRecord(change, storedRecord));
        }
      }),
    putFile: (imagePath, sourcePath, options) =>
      runWrite({ method: 'putFile', imagePath }, options, async (account) => {
        account.files[imagePath] ??= await fileStore.readFileBytes(sourcePath);
      }),
    async getFile(imagePath, outputPath, options) {
      const account = await openAccount({ method: 'getFile', imagePath }, options);
      const bytes = account.files[imagePath];
      if (bytes === undefined) return false;
      if (!(await fileStore.hasPath(outputPath))) await fileStore.writeFileBytes(outputPath, bytes);
      return true;
    },
    deleteFile: (imagePath, options) =>
      runWrite({ method: 'deleteFile', imagePath }, options, (account) => {
        delete account.files[imagePath];
      }),
  };
}
