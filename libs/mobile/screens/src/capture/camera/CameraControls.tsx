import {
  IconButton,
  radii,
  spacing,
  Touchable,
  useBottomPadding,
  useIsShortScreen,
  useTheme,
} from '@snipstow/ui';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbarAnchor } from '../../snackbar/snackbarHooks';

export interface CameraControlsProps {
  isShutterEnabled: boolean;
  /** How far `children` reach up over the viewfinder. */
  overlapHeight?: number;
  /** Beside the shutter, opposite the library button. */
  trailing?: ReactNode;
  onShutterPress: () => void;
  onLibraryPress: () => void;
  /** Above the shutter. */
  children?: ReactNode;
}

export function CameraControls({
  isShutterEnabled,
  overlapHeight = 0,
  trailing,
  onShutterPress,
  onLibraryPress,
  children,
}: CameraControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding() + (useIsShortScreen() ? 0 : spacing.xl);
  const handleLayout = useSnackbarAnchor();

  return (
    <View style={{ marginTop: -overlapHeight, paddingBottom }} onLayout={handleLayout}>
      {children}
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={Images}
            label={t('capture.camera.library')}
            style={[styles.libraryButton, { backgroundColor: colors.fill }]}
            onPress={onLibraryPress}
          />
        </View>
        <Touchable
          aria-label={t('capture.camera.shutter')}
          isDisabled={!isShutterEnabled}
          style={[styles.shutter, { borderColor: colors.outline }]}
          onPress={() => onShutterPress()}
        >
          <View style={[styles.shutterDisc, { backgroundColor: colors.outline }]} />
        </Touchable>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  side: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
  libraryButton: { width: 52, height: 52, marginLeft: spacing.sm },
  shutter: { width: 76, height: 76, padding: 3, borderWidth: 4, borderRadius: radii.full },
  shutterDisc: { flex: 1, borderRadius: radii.full },
});
