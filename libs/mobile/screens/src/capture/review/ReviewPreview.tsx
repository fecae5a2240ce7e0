import { Card, durationsMs, radii, spacing } from '@snipstow/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ItemImage } from '../../components/ItemImage';

const MAX_IMAGE_SIZE = 400;
const INITIAL_SUBJECT_SCALE = 0.75;
// The fade is the Reduce Motion alternative, so Reanimated must not skip it.
const TIMING_CONFIG = { duration: durationsMs.long, reduceMotion: ReduceMotion.Never };

export interface ReviewPreviewProps {
  cropThumbPath: string | null;
  cutoutThumbPath: string | null;
  showsCutout: boolean;
  /** Drawn over the thumbnails. */
  children?: ReactNode;
}

/** The photo fades while the subject scales up out of it. */
export function ReviewPreview({
  cropThumbPath,
  cutoutThumbPath,
  showsCutout,
  children,
}: ReviewPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const [imageSize, setImageSize] = useState(0);
  const initialScale = useReducedMotion() ? 1 : INITIAL_SUBJECT_SCALE;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(showsCutout ? 1 : 0, TIMING_CONFIG));
  }, [progress, showsCutout]);

  const photoStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const subjectStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) }],
  }));

  return (
    <Card
      style={styles.card}
      onLayout={({ nativeEvent: { layout } }) =>
        setImageSize(Math.min(layout.width, layout.height, MAX_IMAGE_SIZE) - spacing.lg)
      }
    >
      <View
        accessible
        role="img"
        aria-label={t(showsCutout ? 'capture.review.cutoutPreview' : 'capture.review.cropPreview')}
        style={styles.layer}
      >
        <Animated.View style={[styles.layer, photoStyle]}>
          {cropThumbPath !== null && <ItemImage thumbPath={cropThumbPath} size={imageSize} />}
        </Animated.View>
        <Animated.View style={[styles.layer, subjectStyle]}>
          {cutoutThumbPath !== null && <ItemImage thumbPath={cutoutThumbPath} size={imageSize} />}
        </Animated.View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 160,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
