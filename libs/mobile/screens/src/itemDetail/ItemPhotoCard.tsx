import type { Item } from '@snipstow/domain';
import { Card, Icon, radii, spacing, Touchable, useCardStyle, useTheme } from '@snipstow/ui';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItemImage } from '../components/ItemImage';
import { useAppNavigation } from '../navigation/navigationHooks';

const MAX_COMPACT_SIZE = 132;

export interface ItemPhotoCardProps {
  item: Item;
  isCompact: boolean;
}

/** The thumbnail. A press opens the original photo, if the item has one. */
export function ItemPhotoCard({ item, isCompact }: ItemPhotoCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const size = isCompact ? Math.min(MAX_COMPACT_SIZE, width / 3) : height * 0.31;
  const layoutStyle = [styles.card, !isCompact && styles.largeCard];
  const image = <ItemImage thumbPath={item.thumbPath} size={size} />;

  if (item.photoPath === null) return <Card style={layoutStyle}>{image}</Card>;
  return (
    <Touchable
      aria-label={t('items.detail.viewPhoto')}
      style={[cardStyle, layoutStyle]}
      onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id })}
    >
      {image}
      {!isCompact && (
        <View style={[styles.expandIcon, { backgroundColor: colors.fill }]}>
          <Icon icon={Maximize} size={18} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  largeCard: { borderRadius: radii.sheet },
  expandIcon: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    padding: spacing.sm,
    borderRadius: radii.chip,
  },
});
