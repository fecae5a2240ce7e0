import type { CalendarDate, ExpiryFields, Item } from '@snipstow/domain';

export interface ExpiryRowsProps extends ExpiryFields {
  /** The stored item, when editing. */
  item: Item | undefined;
  onExpiryDateChange: (expiryDate: CalendarDate | null) => void;
  onLeadDaysChange: (leadDays: number) => void;
}

export function ExpiryRows(_props: ExpiryRowsProps): null {
  return null;
}
