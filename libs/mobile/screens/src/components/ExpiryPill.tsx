import { useToday } from '@snipstow/core';
import {
  countDaysBetween,
  getExpiryState,
  type ExpiryFields,
  type ExpiryState,
} from '@snipstow/domain';
import { Pill, type Tone } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { describeExpiry } from '../format/itemText';

export const EXPIRY_TONES = {
  expired: 'danger',
  expiringSoon: 'warning',
  valid: 'neutral',
  none: 'neutral',
} as const satisfies Record<ExpiryState, Tone>;

export interface ExpiryPillProps {
  item: ExpiryFields;
}

/** The full status of any item that has a date. */
export function ExpiryPill({ item }: ExpiryPillProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const today = useToday();
  const label = describeExpiry(t, item, today);

  return label === null ? null : (
    <Pill label={label} tone={EXPIRY_TONES[getExpiryState(item, today)]} />
  );
}

/** A word or two for tiles and rows, shown only for an item that is expired or expiring soon. */
export function ShortExpiryPill({ item }: ExpiryPillProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const today = useToday();
  const state = getExpiryState(item, today);

  if (item.expiryDate === null || state === 'valid') return null;
  if (state === 'expired')
    return <Pill label={t('items.expiry.expired')} tone={EXPIRY_TONES[state]} />;

  const count = countDaysBetween(today, item.expiryDate);
  const label = count === 0 ? t('items.expiry.today') : t('items.expiry.remainingDays', { count });
  return <Pill label={label} tone={EXPIRY_TONES[state]} />;
}
