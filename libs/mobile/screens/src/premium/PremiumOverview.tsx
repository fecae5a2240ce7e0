import { useServices } from '@snipstow/core';
import {
  Illustration,
  ListGroup,
  ListRow,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
} from '@snipstow/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import Gem from 'lucide-react-native/icons/gem';
import ImageIcon from 'lucide-react-native/icons/image';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export interface PremiumOverviewProps {
  heading: 'offer' | 'limitReached' | 'limitExceeded' | 'active';
}

/** The heading and the benefits. Where space is short, it leaves room for the buttons below. */
export function PremiumOverview({ heading }: PremiumOverviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { provider } = useServices().syncStore;
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;

  return (
    <>
      {!isCompact && <Illustration icon={Gem} tone="premium" />}
      <View style={styles.heading}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
          {t(`premium.headings.${heading}.title`)}
        </Text>
        <Text variant="label" color="secondaryText" isCentered>
          {t(`premium.headings.${heading}.message`)}
        </Text>
      </View>
      <ListGroup>
        <ListRow icon={InfinityIcon} iconTone="premium" title={t('premium.benefits.items')} />
        <ListRow icon={Cloud} iconTone="premium" title={t(`premium.benefits.sync.${provider}`)} />
        <ListRow icon={ImageIcon} iconTone="premium" title={t('premium.benefits.photos')} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
