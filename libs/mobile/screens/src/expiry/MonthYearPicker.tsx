import { useToday } from '@snipstow/core';
import { getMonthEnd, parseLocalDate, type LocalDate } from '@snipstow/domain';
import { Text } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, type Choice } from './ChoiceGrid';

const YEAR_OFFSETS = [-2, -1, 0, 1, 2, 3, 4, 5];

export interface MonthYearPickerProps {
  onSelect: (date: LocalDate) => void;
}

function listMonthChoices(): Choice[] {
  const options = { calendar: 'gregory', timeZone: 'UTC' };
  const shortFormat = new Intl.DateTimeFormat(undefined, { ...options, month: 'short' });
  const longFormat = new Intl.DateTimeFormat(undefined, { ...options, month: 'long' });

  return Array.from({ length: 12 }, (_, monthIndex) => {
    const instant = Date.UTC(2000, monthIndex);
    return {
      value: monthIndex,
      label: shortFormat.format(instant),
      accessibilityLabel: longFormat.format(instant),
    };
  });
}

function listYearChoices(today: LocalDate): Choice[] {
  return YEAR_OFFSETS.map((offset) => {
    const year = parseLocalDate(today).getFullYear() + offset;
    return { value: year, label: String(year) };
  });
}

/** Takes a month and a year in either order, and selects that month's last day at the second tap. */
export function MonthYearPicker({ onSelect }: MonthYearPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const [monthChoices] = useState(listMonthChoices);
  const [monthIndex, setMonthIndex] = useState<number | null>(null);
  const [year, setYear] = useState<number | null>(null);

  function updateSelection(nextYear: number | null, nextMonthIndex: number | null): void {
    setYear(nextYear);
    setMonthIndex(nextMonthIndex);
    if (nextYear !== null && nextMonthIndex !== null) {
      onSelect(getMonthEnd(nextYear, nextMonthIndex));
    }
  }

  return (
    <>
      <ChoiceGrid
        title={t('reminders.picker.month')}
        choices={monthChoices}
        selectedValue={monthIndex}
        onSelect={(value) => updateSelection(year, value)}
      />
      <ChoiceGrid
        title={t('reminders.picker.year')}
        choices={listYearChoices(today)}
        selectedValue={year}
        onSelect={(value) => updateSelection(value, monthIndex)}
      />
      <Text variant="caption" color="secondaryText">
        {t('reminders.picker.monthHint')}
      </Text>
    </>
  );
}
