import { StorageError, SyncError, type SyncErrorCode } from '@snipstow/core';
import type { CloudKitError, CloudKitResult } from './cloudKitModule';

// Every other code is a refusal.
const SYNC_ERROR_CODES: Partial<Record<string, SyncErrorCode>> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  serverResponseLost: 'offline',
  notAuthenticated: 'signedOut',
  accountTemporarilyUnavailable: 'signedOut',
  requestRateLimited: 'rateLimited',
  serviceUnavailable: 'rateLimited',
  zoneBusy: 'rateLimited',
  quotaExceeded: 'quotaExceeded',
  encryptedDataReset: 'cloudDataErased',
  zoneNotFound: 'cloudDataErased',
  userDeletedZone: 'cloudDataErased',
};

function convertError({ code, message, retryAfterSeconds }: CloudKitError): Error {
  const description = `CloudKit error ${code}: ${message}`;
  if (code === 'fileWriteOutOfSpace') return new StorageError('storageFull', description);
  const retryAfterMs = retryAfterSeconds === undefined ? undefined : retryAfterSeconds * 1000;
  return new SyncError(SYNC_ERROR_CODES[code] ?? 'refused', description, { retryAfterMs });
}

export function hasCloudKitError(result: CloudKitResult<unknown>, code: string): boolean {
  return result.errors.some((error) => error.code === code);
}

/** Throws the first error whose code is not `expectedCode`. */
export function throwUnexpectedError(result: CloudKitResult<unknown>, expectedCode?: string): void {
  const unexpectedError = result.errors.find((error) => error.code !== expectedCode);
  if (unexpectedError) throw convertError(unexpectedError);
}

/** Accepts missing records, and throws any other error. */
export function getFoundValue<Value>(result: CloudKitResult<Value>): Value | undefined {
  throwUnexpectedError(result, 'unknownItem');
  return result.value;
}

export function getValue<Value>(result: CloudKitResult<Value>): Value {
  throwUnexpectedError(result);
  if (result.value === undefined) throw new Error('CloudKit result has neither value nor errors');
  return result.value;
}
