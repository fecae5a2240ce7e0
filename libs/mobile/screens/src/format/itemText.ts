import {
  countDaysBetween,
  getExpiryState,
  type CalendarDate,
  type ExpiryFields,
  type Item,
  type PathSegment,
} from '@snipstow/domain';
import type { TFunction } from 'i18next';
import { formatDate } from './dates';

const PATH_SEPARATOR = ' › ';
const MAX_SHORT_PATH_LENGTH = 3;

export function getItemName(t: TFunction, item: Pick<Item, 'name'>): string {
  return item.name === '' ? t('items.untitled') : item.name;
}

export function formatPath(t: TFunction, path: readonly PathSegment[]): string {
  if (path.length === 0) return t('items.topLevel');
  return path.map((segment) => getItemName(t, segment)).join(PATH_SEPARATOR);
}

/** Keeps the outermost and the two innermost containers of a long path. */
export function formatShortPath(t: TFunction, path: readonly PathSegment[]): string {
  if (path.length <= MAX_SHORT_PATH_LENGTH) return formatPath(t, path);
  return [formatPath(t, path.slice(0, 1)), '…', formatPath(t, path.slice(-2))].join(PATH_SEPARATOR);
}

/** Returns the expiry status as a phrase, or null for an item without a date. */
export function describeExpiry(
  t: TFunction,
  item: ExpiryFields,
  today: CalendarDate,
): string | null {
  if (item.expiryDate === null) return null;
  const state = getExpiryState(item, today);
  if (state === 'expiringSoon') {
    const count = countDaysBetween(today, item.expiryDate);
    return count === 0 ? t('items.expiry.expiresToday') : t('items.expiry.expiresIn', { count });
  }
  const date = formatDate(item.expiryDate);
  return t(state === 'expired' ? 'items.expiry.expiredOn' : 'items.expiry.expiresOn', { date });
}

/** The accessible name of a tile or row: name, child count and expiry. */
export function describeItem(t: TFunction, item: Item, today: CalendarDate): string {
  const childCount = item.childCount > 0 ? t('items.count', { count: item.childCount }) : null;
  return [getItemName(t, item), childCount, describeExpiry(t, item, today)]
    .filter(Boolean)
    .join(', ');
}
