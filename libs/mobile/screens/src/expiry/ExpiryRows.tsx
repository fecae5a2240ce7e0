import { useServices } from '@snipstow/core';
import type { LocalDate, ExpiryFields, Item } from '@snipstow/domain';
import { Button, ListRow, Sheet, SheetContent } from '@snipstow/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../format/dates';
import { ExpiryDatePicker } from './ExpiryDatePicker';
import { ReminderRow } from './ReminderRow';

export interface ExpiryRowsProps extends ExpiryFields {
  /** The stored item, when editing. */
  item: Item | undefined;
  onExpiryDateChange: (expiryDate: LocalDate | null) => void;
  onLeadDaysChange: (leadDays: number) => void;
}

export function ExpiryRows({
  item,
  expiryDate,
  reminderLeadDays,
  onExpiryDateChange,
  onLeadDaysChange,
}: ExpiryRowsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: LocalDate | null): void {
    haptics.playEffect('selection');
    setIsPickerOpen(false);
    onExpiryDateChange(date);
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={t('reminders.form.expires')}
        value={expiryDate === null ? t('reminders.form.noDate') : formatDate(expiryDate)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {expiryDate !== null && (
        <ReminderRow
          itemId={item?.id}
          expiryDate={expiryDate}
          leadDays={reminderLeadDays}
          onChange={onLeadDaysChange}
        />
      )}
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <ExpirySheetContent expiryDate={expiryDate} onSelect={selectDate} />
      </Sheet>
    </>
  );
}

interface ExpirySheetContentProps {
  expiryDate: LocalDate | null;
  onSelect: (expiryDate: LocalDate | null) => void;
}

function ExpirySheetContent({ expiryDate, onSelect }: ExpirySheetContentProps): React.JSX.Element {
  const { t } = useTranslation();
  // Read once, so that the sheet keeps its height while it closes.
  const [initialDate] = useState(expiryDate);

  return (
    <SheetContent title={t('reminders.picker.title')}>
      <ExpiryDatePicker initialDate={initialDate} onSelect={onSelect} />
      {initialDate !== null && (
        <Button
          label={t('reminders.picker.clear')}
          variant="secondary"
          onPress={() => onSelect(null)}
        />
      )}
    </SheetContent>
  );
}
