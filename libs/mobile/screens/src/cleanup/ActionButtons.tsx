import type { CleanupAction } from '@snipstow/feature-cleanup';
import {
  BAR_MAX_FONT_SCALE,
  Icon,
  radii,
  spacing,
  Text,
  tones,
  Touchable,
  useIsShortScreen,
  useTheme,
} from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTION_STYLES } from './actionStyles';

const ACTIONS = ['discard', 'skip', 'move', 'keep'] as const;

export interface ActionButtonsProps {
  onPress: (action: CleanupAction) => void;
}

export function ActionButtons({ onPress }: ActionButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const diameter = useIsShortScreen() ? 48 : 60;

  return (
    <View style={styles.row}>
      {ACTIONS.map((action) => {
        const { icon, tone } = ACTION_STYLES[action];
        const label = t(`cleanup.actions.${action}`);
        const backgroundColor = colors[tones[tone].fill];
        return (
          <Touchable
            key={action}
            aria-label={label}
            style={styles.button}
            onPress={() => onPress(action)}
          >
            <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
              <Icon icon={icon} size={24} color={tones[tone].text} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
