import { Icon, radii, spacing, Touchable, useCardStyle, useTheme } from '@snipstow/ui';
import Camera from 'lucide-react-native/icons/camera';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ItemImage } from '../../components/ItemImage';

export const FORM_PHOTO_SIZE = 84;

export interface PhotoButtonProps {
  label: string;
  thumbPath: string | null;
  isProcessing: boolean;
  onPress: () => void;
}

export function PhotoButton({
  label,
  thumbPath,
  isProcessing,
  onPress,
}: PhotoButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isProcessing}
      style={cardStyle}
      onPress={isProcessing ? undefined : () => onPress()}
    >
      <ItemImage thumbPath={thumbPath} size={FORM_PHOTO_SIZE} />
      {isProcessing ? (
        <ActivityIndicator
          aria-hidden
          color={colors.outline}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      ) : (
        <View
          style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}
        >
          <Icon icon={Camera} size={14} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
