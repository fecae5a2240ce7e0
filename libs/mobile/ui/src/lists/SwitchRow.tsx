import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'icon' | 'iconTone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The switch only shows its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            disabled={rowProps.isDisabled}
            thumbColor={isOn ? colors.onPrimary : colors.outline}
            trackColor={{ true: colors.primary, false: colors.controlBorder }}
            ios_backgroundColor={colors.controlBorder}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
