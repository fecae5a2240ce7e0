import type { CalendarDate } from '@snipstow/domain';
import type { ComponentType } from 'react';

export interface ExpiryDateInputProps {
  value: CalendarDate;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called when a dialog closes without a choice. */
  onDismiss: () => void;
}

export interface ExpiryDateInput {
  /** `inline` renders a calendar. `dialog` renders nothing and opens a system dialog on mount. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<ExpiryDateInputProps>;
}
