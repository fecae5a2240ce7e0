import type { CaptureMode } from '@snipstow/feature-capture';
import { Chip, spacing } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const MODES: CaptureMode[] = ['single', 'batch'];

export interface ModeSwitchProps {
  selectedMode: CaptureMode;
  onChange: (mode: CaptureMode) => void;
}

export function ModeSwitch({ selectedMode, onChange }: ModeSwitchProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.row}>
      {MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          label={t(`capture.camera.modes.${mode}`)}
          isSelected={mode === selectedMode}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
});
