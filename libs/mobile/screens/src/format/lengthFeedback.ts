import { countCodePoints } from '@snipstow/domain';
import type { FieldProps } from '@snipstow/ui';
import type { TFunction } from 'i18next';

const HINT_THRESHOLD_FRACTION = 0.8;

/** Returns a field's character count near its limit, and its error beyond it. */
export function getLengthFeedback(
  t: TFunction,
  text: string,
  maxLength: number,
): Pick<FieldProps, 'hint' | 'error'> {
  const length = countCodePoints(text.trim());
  if (length > maxLength) return { error: t('items.form.tooLong', { length, maxLength }) };
  if (length < maxLength * HINT_THRESHOLD_FRACTION) return {};
  return { hint: t('items.form.length', { length, maxLength }) };
}
