import type { CleanupCard } from '@snipstow/feature-cleanup';
import { Card, radii, shadows } from '@snipstow/ui';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { CardContent } from './CardContent';
import { SwipeLabel } from './SwipeLabel';
import { useCardMotion, type CardMotionOptions } from './useCardMotion';

export interface StackCardProps extends CardMotionOptions {
  card: CleanupCard;
}

export function StackCard({ card, ...motionOptions }: StackCardProps): React.JSX.Element {
  const { gesture, offsetX, style } = useCardMotion(motionOptions);
  const isTop = motionOptions.stackIndex === 0;

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isTop}
        // Otherwise Android fades each layer of the card separately.
        needsOffscreenAlphaCompositing
        style={[styles.frame, isTop ? styles.topFrame : styles.lowerFrame, style]}
      >
        <Card style={styles.card}>
          <CardContent card={card} />
          <SwipeLabel action="keep" offsetX={offsetX} />
          <SwipeLabel action="discard" offsetX={offsetX} />
        </Card>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, borderRadius: radii.sheet, transformOrigin: 'bottom' },
  topFrame: { boxShadow: shadows.raised },
  lowerFrame: { pointerEvents: 'none' },
  card: { flex: 1, borderRadius: radii.sheet },
});
