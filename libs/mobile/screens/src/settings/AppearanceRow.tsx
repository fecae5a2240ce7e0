import { useSetting, useUpdateSettings } from '@snipstow/core';
import { ListGroup, ListRow, SelectionMark } from '@snipstow/ui';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { SettingRow } from './SettingRow';

const OPTIONS = [
  { appearance: 'system', icon: Smartphone },
  { appearance: 'light', icon: Sun },
  { appearance: 'dark', icon: Moon },
] as const;

export function AppearanceRow(): React.JSX.Element {
  const { t } = useTranslation();
  const selectedAppearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();

  return (
    <SettingRow
      icon={SunMoon}
      title={t('settings.appearance.title')}
      value={t(`settings.appearance.${selectedAppearance}`)}
    >
      <ListGroup>
        {OPTIONS.map(({ appearance, icon }) => (
          <ListRow
            key={appearance}
            role="radio"
            icon={icon}
            title={t(`settings.appearance.${appearance}`)}
            isChecked={appearance === selectedAppearance}
            trailing={<SelectionMark isSelected={appearance === selectedAppearance} />}
            onPress={() => updateSettings({ appearance })}
          />
        ))}
      </ListGroup>
    </SettingRow>
  );
}
