import { MAX_LEAD_DAYS } from '@snipstow/domain';
import { Chip, ChipGroup, spacing, Stepper, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const QUICK_LEAD_DAYS = [0, 7, 14, 30, 60, MAX_LEAD_DAYS];

export interface LeadDaysControlProps {
  leadDays: number;
  onChange: (leadDays: number) => void;
}

export function LeadDaysStepper({ leadDays, onChange }: LeadDaysControlProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <Stepper
      value={leadDays}
      min={0}
      max={MAX_LEAD_DAYS}
      valueLabel={t('reminders.form.leadDays', { count: leadDays })}
      decrementLabel={t('reminders.form.fewerLeadDays')}
      incrementLabel={t('reminders.form.moreLeadDays')}
      onChange={onChange}
    />
  );
}

export function LeadDaysChoices({ leadDays, onChange }: LeadDaysControlProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={styles.choices}>
      <Text variant="caption" color="secondaryText">
        {t('reminders.form.leadChoices')}
      </Text>
      <ChipGroup>
        {QUICK_LEAD_DAYS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={String(count)}
            accessibilityLabel={t('reminders.form.leadChoice', { count })}
            isSelected={count === leadDays}
            onPress={() => onChange(count)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
