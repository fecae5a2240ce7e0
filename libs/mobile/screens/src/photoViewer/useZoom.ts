import { durationsMs } from '@snipstow/ui';
import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scaleTransform, translateTransform, type Point, type Viewport } from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;
const TIMING = { duration: durationsMs.long };

interface Zoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  handleLayout: (event: LayoutChangeEvent) => void;
  multiplyScale: (factor: number) => void;
}

/** Pinch, drag and double tap for one view that fills its viewport. */
export function useZoom(imageAspectRatio: number): Zoom {
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const viewport: Viewport = { ...viewportSize, imageAspectRatio };
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });

  function animateScale(factor: number, focalPoint: Point): void {
    'worklet';
    const { x, y, scale } = scaleTransform(transform.get(), factor, focalPoint, viewport);
    transform.set(withTiming({ x, y, scale }, TIMING));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(translateTransform(transform.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const { scale } = transform.get();
      animateScale(scale > 1 ? 1 / scale : DOUBLE_TAP_SCALE, { x, y });
    });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style,
    handleLayout: ({ nativeEvent: { layout } }) =>
      setViewportSize({ width: layout.width, height: layout.height }),
    multiplyScale: (factor) =>
      animateScale(factor, { x: viewport.width / 2, y: viewport.height / 2 }),
  };
}
