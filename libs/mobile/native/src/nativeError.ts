/** Returns the `code` that a native module passed when it rejected its promise. */
export function getNativeErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
