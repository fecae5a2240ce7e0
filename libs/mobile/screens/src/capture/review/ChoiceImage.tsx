import { Icon, Skeleton, spacing, useTheme } from '@snipstow/ui';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemImage } from '../../components/ItemImage';

export interface ChoiceImageProps {
  /** Undefined while loading, and empty for an unavailable choice. Several are drawn as tiles. */
  thumbPaths: readonly string[] | undefined;
  size: number;
}

export function ChoiceImage({ thumbPaths, size }: ChoiceImageProps): React.JSX.Element {
  const { colors } = useTheme();

  function renderContent(): ReactNode {
    if (thumbPaths === undefined) return <Skeleton style={styles.skeleton} />;
    const [firstPath] = thumbPaths;
    if (firstPath === undefined) return <Icon icon={Scissors} size={32} />;
    if (thumbPaths.length === 1) return <ItemImage thumbPath={firstPath} size={size} />;
    return thumbPaths.map((thumbPath) => (
      <View key={thumbPath} style={[styles.tile, { backgroundColor: colors.fill }]}>
        <ItemImage thumbPath={thumbPath} size={size * 0.4} />
      </View>
    ));
  }

  return <View style={[styles.image, { width: size, height: size }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  image: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  skeleton: { width: '80%', height: '80%' },
  tile: { borderRadius: spacing.sm },
});
