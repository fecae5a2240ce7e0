import { getItemName } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { spacing, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildCountPill } from '../components/ChildCountPill';
import { ShortExpiryPill } from '../components/ExpiryPill';
import { ItemImage } from '../components/ItemImage';
import type { TileProps } from './ItemGrid';
import { TileFrame } from './TileFrame';

export function ItemTile({ item, width }: TileProps<Item>): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <TileFrame
      item={item}
      pills={
        <>
          <ShortExpiryPill item={item} />
          <ChildCountPill childCount={item.childCount} />
        </>
      }
    >
      <View style={styles.content}>
        <ItemImage thumbPath={item.thumbPath} size={width - spacing.lg} />
        <Text
          variant="caption"
          weight="medium"
          color={item.name === '' ? 'secondaryText' : 'text'}
          isCentered
          numberOfLines={1}
          style={styles.name}
        >
          {getItemName(t, item)}
        </Text>
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: 6, paddingBottom: spacing.sm },
  name: { alignSelf: 'stretch', paddingHorizontal: 6 },
});
