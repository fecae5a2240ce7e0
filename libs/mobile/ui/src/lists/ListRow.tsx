import {
  DISABLED_OPACITY,
  radii,
  spacing,
  tones,
  type ColorRole,
  type Tone,
} from '@snipstow/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme';
import { useFontScale, useIsLargeText } from '../metrics';

/** The width that the title keeps, at a font scale of 1, before `value` and `detail` wrap below. */
const MIN_TITLE_WIDTH = 96;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorRole;
  icon?: IconComponent;
  iconTone?: Tone;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Secondary text after the title. It wraps below the title when space is short. */
  value?: string;
  /** A pill or control after the title. It wraps below the title when space is short. */
  detail?: ReactNode;
  /** A fixed-size element at the end, such as a switch or a selection mark. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Greys the row out without disabling it. */
  isMuted?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string;
  /** A pressable row is one element to a screen reader, so it must not contain other controls. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow(props: ListRowProps): React.JSX.Element {
  const { title, subtitle, value, onPress } = props;
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderColor: colors.divider }];
  const content = <ListRowContent {...props} />;

  if (onPress === undefined) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={props.role}
      aria-label={props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={props.isChecked}
      isDisabled={props.isDisabled}
      style={rowStyle}
      onPress={() => onPress()}
      onLongPress={props.onLongPress}
    >
      {content}
    </Touchable>
  );
}

function ListRowContent({
  title,
  subtitle,
  subtitleColor = 'secondaryText',
  icon,
  iconTone = 'neutral',
  leading,
  value,
  detail,
  trailing,
  hasChevron = false,
  isDisabled = false,
  isMuted = isDisabled,
}: ListRowProps): React.JSX.Element {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const flexBasis = MIN_TITLE_WIDTH * useFontScale();

  return (
    <>
      {(icon !== undefined || leading !== undefined) && (
        <View collapsable={false} style={isMuted && styles.muted}>
          {leading}
          {icon && (
            <View style={[styles.iconTile, { backgroundColor: colors[tones[iconTone].fill] }]}>
              <Icon icon={icon} size={18} color={tones[iconTone].text} />
            </View>
          )}
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis }]}>
          <Text
            weight="semibold"
            color={isMuted ? 'secondaryText' : 'text'}
            numberOfLines={isLargeText ? undefined : 2}
            style={styles.title}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" color="secondaryText">
            {value}
          </Text>
        )}
        {detail}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
    </>
  );
}

const styles = StyleSheet.create({
  // A disabled row stays opaque, so that the reason in its subtitle remains readable.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 57,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    opacity: 1,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.chip,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 16, lineHeight: 22 },
  muted: { opacity: DISABLED_OPACITY },
});
