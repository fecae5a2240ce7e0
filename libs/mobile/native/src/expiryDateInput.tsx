import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useServices, type ExpiryDateInput, type ExpiryDateInputProps } from '@snipstow/core';
import { parseLocalDate, toLocalDate, type LocalDate } from '@snipstow/domain';
import { setHours } from 'date-fns/setHours';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The pickers keep the time of day, and a daylight saving change can skip midnight. */
function toLocalNoon(date: LocalDate): Date {
  return setHours(parseLocalDate(date), 12);
}

function InlineCalendar({
  value,
  accessibilityLabel,
  colorScheme,
  accentColor,
  onChange,
}: ExpiryDateInputProps): React.JSX.Element {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      accessibilityLabel={accessibilityLabel}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toLocalDate(date))}
    />
  );
}

/** Uses the default design, which selects a local day. The Material one selects a UTC day. */
function CalendarDialog({ value, onChange, onDismiss }: ExpiryDateInputProps): null {
  const { logger } = useServices();
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      onValueChange: (_event, date) => onChange(toLocalDate(date)),
      onDismiss,
      onError: (error) => {
        logger.logError('DateTimePickerAndroid.open failed', error);
        onDismiss();
      },
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

export function createExpiryDateInput(): ExpiryDateInput {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', View: CalendarDialog }
    : { presentation: 'inline', View: InlineCalendar };
}
