import { isNearItemLimit } from '@snipstow/domain';
import { useRemainingItemCountQuery } from '@snipstow/feature-items';
import { Pill } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';

export function RemainingItemsPill(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { data: count = Infinity } = useRemainingItemCountQuery();
  if (!isNearItemLimit(count)) return null;
  return <Pill tone="premium" label={t('premium.remaining', { count })} />;
}
