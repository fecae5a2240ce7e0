import { getItemName } from '@snipstow/core';
import {
  countDaysBetween,
  getExpiryState,
  type LocalDate,
  type ExpiryFields,
  type Item,
} from '@snipstow/domain';
import type { TFunction } from 'i18next';
import { formatDate } from './dates';

/** Returns the expiry status as a phrase, or null for an item without a date. */
export function describeExpiry(t: TFunction, item: ExpiryFields, today: LocalDate): string | null {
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
export function describeItem(t: TFunction, item: Item, today: LocalDate): string {
  const childCount = item.childCount > 0 ? t('items.count', { count: item.childCount }) : null;
  return [getItemName(t, item), childCount, describeExpiry(t, item, today)]
    .filter(Boolean)
    .join(', ');
}
