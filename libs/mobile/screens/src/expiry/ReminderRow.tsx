import { useServices, useToday } from '@snipstow/core';
import { getReminderTime, toLocalDate, type LocalDate } from '@snipstow/domain';
import { useNotificationPermissionQuery, usePastRemindersQuery } from '@snipstow/feature-reminders';
import { ListRow, spacing } from '@snipstow/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShortDate, formatTime } from '../format/dates';
import { LeadDaysChoices, LeadDaysStepper, type LeadDaysControlProps } from './leadDaysControls';

export interface ReminderRowProps extends LeadDaysControlProps {
  itemId: string | undefined;
  expiryDate: LocalDate;
}

/** Sets the lead days, and shows when the reminder fires. */
export function ReminderRow({
  itemId,
  expiryDate,
  leadDays,
  onChange,
}: ReminderRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const isDenied = useNotificationPermissionQuery().data === 'denied';
  const pastReminder = usePastRemindersQuery(itemId).data?.find(
    (reminder) => reminder.expiryDate === expiryDate && reminder.leadDays === leadDays,
  );

  function describeReminder(): string {
    if (isDenied) return t('reminders.form.notificationsOff');
    if (pastReminder !== undefined) {
      return t('reminders.form.reminded', { date: formatShortDate(pastReminder.fireDate, today) });
    }
    const fireAt = getReminderTime(expiryDate, leadDays, clock.getTime());
    return t('reminders.form.reminderTime', {
      // The row above already shows the year of a future expiry date.
      date: formatShortDate(toLocalDate(fireAt), expiryDate > today ? expiryDate : today),
      time: formatTime(fireAt),
    });
  }

  return (
    <>
      <ListRow
        icon={isDenied ? BellOff : Bell}
        iconTone={isDenied ? 'warning' : 'neutral'}
        title={t('reminders.form.remindMe')}
        subtitle={describeReminder()}
        detail={<LeadDaysStepper leadDays={leadDays} onChange={onChange} />}
      />
      <View style={styles.choices}>
        <LeadDaysChoices leadDays={leadDays} onChange={onChange} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
