import { useSetting, useUpdateSettings } from '@snipstow/core';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { LeadDaysChoices, LeadDaysStepper } from '../expiry/leadDaysControls';
import { SettingRow } from './SettingRow';

export function LeadDaysRow(): React.JSX.Element {
  const { t } = useTranslation();
  const leadDays = useSetting('defaultLeadDays');
  const updateSettings = useUpdateSettings();

  function saveLeadDays(defaultLeadDays: number): void {
    updateSettings({ defaultLeadDays });
  }

  return (
    <SettingRow
      icon={Bell}
      title={t('settings.leadDays.title')}
      value={t('reminders.form.leadChoice', { count: leadDays })}
      explanation={t('settings.leadDays.explanation')}
    >
      <LeadDaysStepper leadDays={leadDays} onChange={saveLeadDays} />
      <LeadDaysChoices leadDays={leadDays} onChange={saveLeadDays} />
    </SettingRow>
  );
}
