import { useServices } from '@snipstow/core';
import { Card, spacing } from '@snipstow/ui';
import { Image, StyleSheet, View } from 'react-native';

export interface ThumbnailRowProps {
  /** Absolute paths. */
  thumbPaths: readonly string[];
}

export function ThumbnailRow({ thumbPaths }: ThumbnailRowProps): React.JSX.Element {
  const { fileStore } = useServices();

  return (
    <View aria-hidden style={styles.row}>
      {thumbPaths.map((path, index) => (
        <Card key={index} style={styles.tile}>
          <Image
            source={{ uri: fileStore.getUri(path) }}
            accessibilityIgnoresInvertColors
            style={styles.image}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  tile: { flex: 1, maxWidth: 88, aspectRatio: 1, padding: spacing.xs },
  image: { width: '100%', height: '100%' },
});
