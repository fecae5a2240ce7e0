import type { TFunction } from 'i18next';

/** Rounds up, so that freeing the stated amount of space is enough. */
export function formatByteCount(t: TFunction, byteCount: number): string {
  if (byteCount < 1e6) return t('backup.size.kilobytes', { size: Math.ceil(byteCount / 1e3) });
  if (byteCount < 1e9) return t('backup.size.megabytes', { size: Math.ceil(byteCount / 1e5) / 10 });
  return t('backup.size.gigabytes', { size: Math.ceil(byteCount / 1e8) / 10 });
}
