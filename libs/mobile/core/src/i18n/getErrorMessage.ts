import { CodedError } from '@snipstow/domain';
import type { TFunction } from 'i18next';
import { english } from './en';

function hasErrorMessage(code: unknown): code is keyof typeof english.errors {
  return typeof code === 'string' && Object.hasOwn(english.errors, code);
}

/** Returns the user's wording for any error. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const code: unknown = error instanceof CodedError ? error.code : undefined;
  return t(`errors.${hasErrorMessage(code) ? code : 'unknown'}`);
}
