import { getItemName } from '@snipstow/core';
import type { ItemWithPreview } from '@snipstow/domain';
import { spacing, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ShortExpiryPill } from '../components/ExpiryPill';
import { ItemImage } from '../components/ItemImage';
import type { TileProps } from '../itemGrid/ItemGrid';
import { TileFrame } from '../itemGrid/TileFrame';

const MAX_IMAGE_SIZE = 160;
const MAX_PREVIEW_SIZE = 40;

/** A large tile that previews a container's newest children. */
export function HomeTile({ item, width }: TileProps<ItemWithPreview>): React.JSX.Element {
  const { t } = useTranslation();
  const previewSize = Math.min(MAX_PREVIEW_SIZE, (width - 86) / 3);

  return (
    <TileFrame item={item} pills={<ShortExpiryPill item={item} />}>
      <View style={styles.image}>
        <ItemImage thumbPath={item.thumbPath} size={Math.min(MAX_IMAGE_SIZE, width * 0.72)} />
      </View>
      <View style={styles.caption}>
        <Text
          weight="semibold"
          color={item.name === '' ? 'secondaryText' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {getItemName(t, item)}
        </Text>
        {item.childCount > 0 && (
          <View style={styles.contents}>
            <Text variant="caption" color="secondaryText" style={styles.count}>
              {t('items.count', { count: item.childCount })}
            </Text>
            {item.previewThumbPaths.map((thumbPath, index) => (
              <ItemImage key={index} thumbPath={thumbPath} size={previewSize} />
            ))}
          </View>
        )}
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  image: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.sm },
  caption: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  name: { fontSize: 16, lineHeight: 21 },
  contents: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
