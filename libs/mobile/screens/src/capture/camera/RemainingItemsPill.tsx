import { CAPACITY_NOTICE_ITEM_COUNT, FREE_ITEM_LIMIT } from '@snipstow/domain';
import { useRemainingItemCountQuery } from '@snipstow/feature-items';
import { Pill } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';

export function RemainingItemsPill(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { data: count = Infinity } = useRemainingItemCountQuery();
  if (count > FREE_ITEM_LIMIT - CAPACITY_NOTICE_ITEM_COUNT) return null;
  return <Pill tone="premium" label={t('premium.remaining', { count })} />;
}
