import type { Item } from '@snipstow/domain';
import { useMoveItemsMutation } from '@snipstow/feature-items';
import { Banner } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';

export interface RepairBannerProps {
  item: Item;
}

/** Explains why hierarchy repair moved the item. Keeping it stores the top level as its parent. */
export function RepairBanner({ item }: RepairBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const moveMutation = useMoveItemsMutation();

  if (item.repairReason === null) return null;
  return (
    <Banner
      message={t(`items.repairReasons.${item.repairReason}`)}
      action={{
        label: t('items.detail.keepHere'),
        onPress: () => moveMutation.mutate({ itemIds: [item.id], destinationId: null }),
      }}
    />
  );
}
