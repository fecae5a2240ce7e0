import { radii, spacing, tones, type Tone } from '@snipstow/design-tokens';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { useIsLargeText } from '../metrics';
import { useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const MAX_INLINE_MESSAGE_LENGTH = 60;

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'warning',
  icon = Info,
  action,
}: BannerProps): React.JSX.Element {
  const { colors } = useTheme();
  const isActionBelow = useIsLargeText() || message.length > MAX_INLINE_MESSAGE_LENGTH;
  const { fill, text } = tones[tone];
  const actionButton = action && <TextButton {...action} isInline color={text} />;

  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.row}>
        <Icon icon={icon} color={text} />
        <Text role="alert" variant="label" color={text} style={styles.message}>
          {message}
        </Text>
        {!isActionBelow && actionButton}
      </View>
      {isActionBelow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
});
