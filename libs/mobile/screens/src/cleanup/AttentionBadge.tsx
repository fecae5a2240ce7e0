import { useIsFocused } from '@react-navigation/native';
import { useAttentionCountQuery } from '@snipstow/feature-cleanup';
import {
  BAR_MAX_FONT_SCALE,
  getVerticalHitSlop,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@snipstow/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/navigationHooks';

const HEIGHT = 32;

/** Counts the items that need attention, and opens Cleanup. */
export function AttentionBadge(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { data: count = 0 } = useAttentionCountQuery(useIsFocused());

  if (count === 0) return null;
  const label = t('cleanup.badge', { count });
  return (
    <Touchable
      aria-label={label}
      hitSlop={getVerticalHitSlop(HEIGHT)}
      style={[styles.badge, { backgroundColor: colors.warningFill }]}
      onPress={() => navigation.navigate('Tabs', { screen: 'CleanupTab' })}
    >
      <Icon icon={Sparkles} size={15} color="warningText" />
      <Text
        variant="caption"
        weight="semibold"
        color="warningText"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHT,
    marginLeft: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
