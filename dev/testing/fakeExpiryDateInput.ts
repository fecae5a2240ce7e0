import type { ExpiryDateInput } from '@snipstow/core';
import { createElement } from 'react';

/** Renders the host element by name, because plain Node cannot import react-native. */
export function createFakeExpiryDateInput(
  presentation: ExpiryDateInput['presentation'],
): ExpiryDateInput {
  return {
    presentation,
    View: ({ value, accessibilityLabel, onChange, onDismiss }) =>
      createElement('TextInput', { value, accessibilityLabel, onChangeText: onChange, onDismiss }),
  };
}
