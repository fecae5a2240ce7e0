import { useServices, useToday } from '@snipstow/core';
import type { LocalDate } from '@snipstow/domain';
import { Button, Chip, ChipGroup, useTheme } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../format/dates';
import { MonthYearPicker } from './MonthYearPicker';

const MODES = ['month', 'day'] as const;

export interface ExpiryDatePickerProps {
  /** Where the platform's picker opens. Null is today. */
  initialDate: LocalDate | null;
  onSelect: (expiryDate: LocalDate) => void;
}

/** Picks a month and year, or a day on the platform's picker. It goes in a `SheetContent`. */
export function ExpiryDatePicker({
  initialDate,
  onSelect,
}: ExpiryDatePickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { expiryDateInput } = useServices();
  const today = useToday();
  const [mode, setMode] = useState<(typeof MODES)[number]>('month');
  // The inline calendar also reports each turn of its month wheel, so its date needs confirming.
  const [localDate, setLocalDate] = useState(initialDate ?? today);
  const isCalendarInline = mode === 'day' && expiryDateInput.presentation === 'inline';

  return (
    <>
      <ChipGroup>
        {MODES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`reminders.picker.modes.${option}`)}
            isSelected={option === mode}
            onPress={() => setMode(option)}
          />
        ))}
      </ChipGroup>
      {mode === 'day' && (
        <expiryDateInput.View
          value={localDate}
          accessibilityLabel={t('reminders.picker.title')}
          colorScheme={colorScheme}
          accentColor={colors.link}
          onChange={isCalendarInline ? setLocalDate : onSelect}
          onDismiss={() => setMode('month')}
        />
      )}
      {isCalendarInline ? (
        <Button
          label={t('reminders.picker.confirm', { date: formatDate(localDate) })}
          onPress={() => onSelect(localDate)}
        />
      ) : (
        <MonthYearPicker onSelect={onSelect} />
      )}
    </>
  );
}
