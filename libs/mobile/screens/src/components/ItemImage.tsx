import { resolveImagePath, useServices } from '@snipstow/core';
import { Icon, useTheme } from '@snipstow/ui';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

export interface ItemImageProps {
  /** Relative to the data directory. */
  thumbPath: string | null;
  size: number;
}

/** A square thumbnail, or a drawn placeholder if the item has no image or its file is missing. */
export function ItemImage({ thumbPath, size }: ItemImageProps): React.JSX.Element {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  // Lists recycle this component, so the state names the path instead of being a flag.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  if (thumbPath === null || thumbPath === failedPath) {
    const placeholderStyle = {
      width: size * 0.8,
      height: size * 0.8,
      margin: size * 0.1,
      borderRadius: size * 0.22,
      backgroundColor: colors.fill,
    };
    return (
      <View testID="item-image-placeholder" style={[styles.placeholder, placeholderStyle]}>
        <Icon icon={Package} size={size * 0.42} color="secondaryText" strokeWidth={1.5} />
      </View>
    );
  }

  return (
    <Image
      testID="item-image"
      source={{ uri: fileStore.getUri(resolveImagePath(fileStore, thumbPath)) }}
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      style={{ width: size, height: size }}
      onError={() => setFailedPath(thumbPath)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
