import type { HapticEffect, Haptics } from '@snipstow/core';
import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  failure: 'notificationWarning',
};

/** The library's defaults respect the system setting and never fall back to a vibration. */
export function createHaptics(): Haptics {
  return { playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]) };
}
