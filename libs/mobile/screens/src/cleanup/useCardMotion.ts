import type { CleanupAction } from '@snipstow/feature-cleanup';
import { durationsMs } from '@snipstow/ui';
import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SWIPE_DISTANCE = 110;
/** The height of the edge that shows of each lower card. */
export const STACK_OFFSET = 9;
/** The sign of the horizontal movement that belongs to each action. */
export const ACTION_DIRECTIONS = { discard: -1, skip: 0, move: 0, keep: 1 };

const STACK_SCALE_STEP = 0.08;
const PAN_OFFSET_RANGE: [number, number] = [-12, 12];
const FLING_PROJECTION_SECONDS = 0.1;
const MAX_TILT_DEGREES = 16;
const MOVE_TIMING = { duration: durationsMs.long };
const FADE_TIMING = { ...MOVE_TIMING, reduceMotion: ReduceMotion.Never };

export type SwipeDecision = Extract<CleanupAction, 'keep' | 'discard'>;

export interface CardMotionOptions {
  /** 0 for the top card. */
  stackIndex: number;
  /** The action with which the card is leaving the stack. */
  exitAction: CleanupAction | null;
  onSwipe: (action: SwipeDecision) => void;
}

interface CardMotion {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Under Reduce Motion, the card follows the finger without tilting, and fades out in place. */
export function useCardMotion({ stackIndex, exitAction, onSwipe }: CardMotionOptions): CardMotion {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const offsetX = useSharedValue(0);
  const opacity = useSharedValue(1);
  const depth = useSharedValue(stackIndex);

  useEffect(() => depth.set(withTiming(stackIndex, MOVE_TIMING)), [depth, stackIndex]);

  useEffect(() => {
    if (exitAction === null) {
      offsetX.set(withTiming(0, MOVE_TIMING));
      opacity.set(withTiming(1, FADE_TIMING));
    } else if (isMotionReduced || ACTION_DIRECTIONS[exitAction] === 0) {
      opacity.set(withTiming(0, FADE_TIMING));
    } else {
      offsetX.set(withTiming(ACTION_DIRECTIONS[exitAction] * width * 1.5, MOVE_TIMING));
    }
  }, [exitAction, isMotionReduced, offsetX, opacity, width]);

  const gesture = Gesture.Pan()
    .withTestId(`card-pan-${stackIndex}`)
    .enabled(stackIndex === 0 && exitAction === null)
    .activeOffsetX(PAN_OFFSET_RANGE)
    .failOffsetY(PAN_OFFSET_RANGE)
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      // A fling back toward the center shortens the distance, and never counts for the other side.
      const projectedX = translationX + velocityX * FLING_PROJECTION_SECONDS;
      const isSwipe = isReleased && projectedX * Math.sign(translationX) >= SWIPE_DISTANCE;
      // The delay lets `exitAction` take over. If a dialog opens instead, the card returns.
      offsetX.set(
        withDelay(isSwipe ? durationsMs.long : 0, withTiming(0, MOVE_TIMING), ReduceMotion.Never),
      );
      if (isSwipe) scheduleOnRN(onSwipe, translationX > 0 ? 'keep' : 'discard');
    });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: offsetX.get() },
      { translateY: depth.get() * STACK_OFFSET },
      { rotate: `${isMotionReduced ? 0 : (offsetX.get() / width) * MAX_TILT_DEGREES}deg` },
      { scale: 1 - depth.get() * STACK_SCALE_STEP },
    ],
  }));

  return { gesture, offsetX, style };
}
