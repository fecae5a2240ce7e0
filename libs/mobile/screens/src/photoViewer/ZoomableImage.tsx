import { Footer, IconButton, useTheme } from '@snipstow/ui';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoom } from './useZoom';

const BUTTON_ZOOM_FACTOR = 2;

// By default, Android decodes a local image at its view size, which blurs when zoomed.
const RESIZE_METHOD = 'scale';

export interface ZoomableImageProps {
  uri: string;
  description: string;
  onError: () => void;
}

export function ZoomableImage({
  uri,
  description,
  onError,
}: ZoomableImageProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(1);
  const zoom = useZoom(aspectRatio);
  const buttonStyle = { backgroundColor: colors.fill };
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => handleError(),
    );
  }, [uri]);

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.viewport} onLayout={zoom.handleLayout}>
          <Animated.View style={[styles.image, zoom.style]}>
            <Image
              accessible
              aria-label={description}
              accessibilityIgnoresInvertColors
              source={{ uri }}
              resizeMode="contain"
              resizeMethod={RESIZE_METHOD}
              style={styles.image}
              onError={onError}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Footer style={styles.buttons}>
        <IconButton
          icon={ZoomOut}
          label={t('items.photo.zoomOut')}
          style={buttonStyle}
          onPress={() => zoom.multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('items.photo.zoomIn')}
          style={buttonStyle}
          onPress={() => zoom.multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'center' },
});
