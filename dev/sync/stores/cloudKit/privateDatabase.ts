import type {
  CloudKitChanges,
  CloudKitEntry,
  CloudKitError,
  CloudKitResult,
} from '@snipstow/native/sync/cloudKit/cloudKitModule';

export interface Zones {
  /** In order of modification. `sequence` also serves as the change tag. */
  entries: Map<string, { payload: string; sequence: number }>;
  images: Map<string, Uint8Array>;
}

/** One iCloud account's private database. */
export interface PrivateDatabase {
  zones: Zones | null;
  missingZoneCode: 'zoneNotFound' | 'userDeletedZone' | 'encryptedDataReset';
  lastSequence: number;
  /** Change tokens of an earlier epoch are expired. */
  tokenEpoch: number;
}

function createError(code: string): CloudKitError {
  return { code, message: `simulated ${code}` };
}

export function createFailure(code: string, retryAfterSeconds?: number): CloudKitResult<never> {
  return { errors: [{ ...createError(code), retryAfterSeconds }] };
}

export function createPrivateDatabase(): PrivateDatabase {
  return { zones: null, missingZoneCode: 'zoneNotFound', lastSequence: 0, tokenEpoch: 0 };
}

export function createZones(database: PrivateDatabase): Zones {
  return (database.zones ??= { entries: new Map(), images: new Map() });
}

export function eraseZones(
  database: PrivateDatabase,
  missingZoneCode: PrivateDatabase['missingZoneCode'],
): void {
  database.zones = null;
  database.missingZoneCode = missingZoneCode;
  database.tokenEpoch += 1;
}

export function putEntry(database: PrivateDatabase, recordName: string, payload: string): void {
  const { entries } = createZones(database);
  database.lastSequence += 1;
  entries.delete(recordName);
  entries.set(recordName, { payload, sequence: database.lastSequence });
}

function findEntry(zones: Zones, recordName: string): CloudKitEntry | undefined {
  const stored = zones.entries.get(recordName);
  return stored && { recordName, payload: stored.payload, systemFields: String(stored.sequence) };
}

export function fetchEntries(zones: Zones, recordNames: string[]): CloudKitResult<CloudKitEntry[]> {
  const missingNames = recordNames.filter((recordName) => !zones.entries.has(recordName));
  return {
    // CloudKit returns a dictionary, so callers cannot rely on the order.
    value: recordNames.flatMap((recordName) => findEntry(zones, recordName) ?? []).reverse(),
    errors: missingNames.map(() => createError('unknownItem')),
  };
}

/** Applies the save policy `ifServerRecordUnchanged`, not atomically. */
export function saveEntries(
  database: PrivateDatabase,
  zones: Zones,
  entries: CloudKitEntry[],
): CloudKitResult<true> {
  const errors: CloudKitError[] = [];
  for (const { recordName, payload, systemFields } of entries) {
    if (findEntry(zones, recordName)?.systemFields === systemFields) {
      putEntry(database, recordName, payload);
    } else {
      errors.push(
        createError(zones.entries.has(recordName) ? 'serverRecordChanged' : 'unknownItem'),
      );
    }
  }
  return { value: true, errors };
}

export function fetchChanges(
  database: PrivateDatabase,
  zones: Zones,
  changeToken: string | null,
  pageSize: number,
): CloudKitResult<CloudKitChanges> {
  const [tokenEpoch = database.tokenEpoch, sequence = 0] =
    changeToken?.split(':').map(Number) ?? [];
  if (tokenEpoch !== database.tokenEpoch) return createFailure('changeTokenExpired');
  const changes = [...zones.entries].filter(([, stored]) => stored.sequence > sequence);
  const page = changes.slice(0, pageSize);
  return {
    value: {
      entries: page.flatMap(([recordName]) => findEntry(zones, recordName) ?? []).reverse(),
      changeToken: `${tokenEpoch}:${page.at(-1)?.[1].sequence ?? sequence}`,
      moreComing: changes.length > pageSize,
    },
    errors: [],
  };
}
