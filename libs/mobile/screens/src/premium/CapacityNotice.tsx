import { isNearItemLimit } from '@snipstow/domain';
import { useRemainingItemCountQuery } from '@snipstow/feature-items';
import { Banner } from '@snipstow/ui';
import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/navigationHooks';

export function CapacityNotice(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: remainingCount = Infinity } = useRemainingItemCountQuery();

  if (!isNearItemLimit(remainingCount)) return null;
  return (
    <Banner
      tone="premium"
      icon={Gem}
      message={t('premium.remaining', { count: remainingCount })}
      action={{ label: t('premium.upgrade'), onPress: () => navigation.navigate('Premium') }}
    />
  );
}
