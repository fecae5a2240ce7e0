import { useIsFocused } from '@react-navigation/native';
import { useServices } from '@snipstow/core';
import { IconButton, Screen, spacing, ThemeProvider, TOUCH_TARGET_SIZE } from '@snipstow/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { FlashButton } from './FlashButton';
import type { CameraController } from './useCamera';

export interface CameraLayoutProps {
  controller: CameraController;
  /** Between the close and flash buttons. */
  headerControl?: ReactNode;
  /** Over the top of the viewfinder. */
  notices?: ReactNode;
  onClose: () => void;
  /** The controls below the viewfinder. */
  children: ReactNode;
}

/** The viewfinder and its frame, which is dark in both themes. */
export function CameraLayout({
  controller,
  headerControl,
  notices,
  onClose,
  children,
}: CameraLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const { flashMode, cycleFlashMode, viewProps } = controller;

  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen>
        <View style={styles.header}>
          <IconButton icon={X} size={26} label={t('capture.camera.close')} onPress={onClose} />
          {headerControl}
          <View style={styles.flashSlot}>
            {flashMode !== null && <FlashButton mode={flashMode} onPress={cycleFlashMode} />}
          </View>
        </View>
        <View style={styles.viewfinder}>
          {viewProps && <camera.View {...viewProps} isActive={isFocused} />}
          <View style={styles.notices}>{notices}</View>
        </View>
        {children}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  flashSlot: { width: TOUCH_TARGET_SIZE },
  viewfinder: { flex: 1, overflow: 'hidden' },
  notices: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
