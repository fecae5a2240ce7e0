import { SyncError } from '@snipstow/core';
import { callUntilAborted } from '../callUntilAborted';

interface AuthorizationResult {
  /** Absent if the user has not granted access. */
  accessToken?: string | null;
  /** The `CommonStatusCodes` value of a failure. */
  statusCode?: number;
}

/** The interface of apps/mobile/modules/drive-auth. */
export interface DriveAuthModule {
  /** Shows nothing. */
  authorizeSilently: () => Promise<AuthorizationResult>;
  /** Shows the account and consent screens if access is not granted yet. */
  authorizeInteractively: () => Promise<AuthorizationResult>;
  /** Removes `accessToken` from the cache of Google Play services. */
  clearAccessToken: (accessToken: string) => Promise<AuthorizationResult>;
}

// SIGN_IN_REQUIRED, INVALID_ACCOUNT and CANCELED.
const NOT_GRANTED_STATUS_CODES = [4, 5, 16];
// NETWORK_ERROR, INTERNAL_ERROR, INTERRUPTED and TIMEOUT.
const TRANSIENT_STATUS_CODES = [7, 8, 14, 15];

/** Missing access is not a failure. */
export function throwAuthorizationFailure({ statusCode }: AuthorizationResult): void {
  if (statusCode === undefined || NOT_GRANTED_STATUS_CODES.includes(statusCode)) return;
  throw new SyncError(
    TRANSIENT_STATUS_CODES.includes(statusCode) ? 'offline' : 'refused',
    `Google authorization failed with statusCode ${statusCode}`,
  );
}

/** Resolves null if the user has not granted access. */
export async function getAccessToken(
  authModule: DriveAuthModule,
  signal: AbortSignal,
): Promise<string | null> {
  const result = await callUntilAborted(signal, () => authModule.authorizeSilently());
  throwAuthorizationFailure(result);
  return result.accessToken ?? null;
}
