import { useIsPremium } from '@snipstow/core';
import { useItemCountQuery } from '@snipstow/feature-items';
import { ListRow, Pill } from '@snipstow/ui';
import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/navigationHooks';

export function PremiumRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const { data: count } = useItemCountQuery();
  const usage = count === undefined ? undefined : t('premium.usage', { count });
  const title = t('premium.name');
  const subtitle = isPremium ? t('premium.summary') : usage;
  const status = t(isPremium ? 'premium.active' : 'premium.upgrade');

  return (
    <ListRow
      icon={Gem}
      iconTone="premium"
      title={title}
      subtitle={subtitle}
      detail={<Pill tone="premium" label={status} />}
      accessibilityLabel={[title, subtitle, status].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
