import type { LocalDate } from '@snipstow/domain';
import type { ComponentType } from 'react';

export interface ExpiryDateInputProps {
  value: LocalDate;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: LocalDate) => void;
  /** Called when a dialog closes without a choice. */
  onDismiss: () => void;
}

export interface ExpiryDateInput {
  /** `inline` renders a calendar. `dialog` renders nothing and opens a system dialog on mount. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<ExpiryDateInputProps>;
}
