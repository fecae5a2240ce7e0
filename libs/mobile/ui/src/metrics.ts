import { MAX_FONT_SCALE } from '@snipstow/design-tokens';
import { Platform, useWindowDimensions, type Insets } from 'react-native';

export const TOUCH_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;

/** Text in a bar of fixed width stops growing earlier than other text. */
export const BAR_MAX_FONT_SCALE = 1.3;

const LARGE_TEXT_FONT_SCALE = 1.5;
const SHORT_SCREEN_HEIGHT = 700;

/** Extends a control that is drawn `height` tall to a full touch target. */
export function getVerticalHitSlop(height: number): Insets {
  const slop = (TOUCH_TARGET_SIZE - height) / 2;
  return { top: slop, bottom: slop };
}

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when rows should stack their parts vertically. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
