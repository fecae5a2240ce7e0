import { SyncError, type SyncErrorCode } from '@snipstow/core';
import { z } from 'zod';
import { parseJsonOrText } from '../parseJsonOrText';
import { decodeText, type HttpResponse } from './http';

export const UPLOAD_INCOMPLETE_STATUS = 308;

// Status 403 has several meanings. Every other reason is a refusal.
const ERROR_CODES_BY_REASON: Partial<Record<string, SyncErrorCode>> = {
  storageQuotaExceeded: 'quotaExceeded',
  dailyLimitExceeded: 'rateLimited',
  rateLimitExceeded: 'rateLimited',
  userRateLimitExceeded: 'rateLimited',
};

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

function getErrorCode(status: number, reason: string): SyncErrorCode {
  if (status === UPLOAD_INCOMPLETE_STATUS) return 'offline';
  if (status === 401) return 'signedOut';
  if (status === 408 || status === 429 || status >= 500) return 'rateLimited';
  return ERROR_CODES_BY_REASON[reason] ?? 'refused';
}

/** The header holds either seconds or a date on the server's clock. */
function getRetryAfterMs({ headers }: HttpResponse): number | undefined {
  const retryAfter = headers.get('retry-after') ?? '';
  const retryAfterMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.parse(headers.get('date') ?? '');
  return retryAfterMs >= 0 ? retryAfterMs : undefined;
}

export function assertSuccess(response: HttpResponse): void {
  const { status, body } = response;
  if (status >= 200 && status < 300) return;
  const errorBody = errorBodySchema.safeParse(parseJsonOrText(decodeText(body))).data;
  const reason = errorBody?.error.errors[0]?.reason ?? 'unknown';
  throw new SyncError(
    getErrorCode(status, reason),
    `Drive responded with status ${status} and reason ${reason}`,
    { retryAfterMs: getRetryAfterMs(response) },
  );
}

export function parseResponse<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(response);
  const result = schema.safeParse(parseJsonOrText(decodeText(response.body)));
  if (result.success) return result.data;
  throw new SyncError('refused', 'Drive response body is invalid', { cause: result.error });
}
