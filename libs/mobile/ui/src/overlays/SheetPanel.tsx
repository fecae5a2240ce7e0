import BottomSheet, {
  useBottomSheetTimingConfigs,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { durationsMs, radii, spacing } from '@snipstow/design-tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText, useIsShortScreen } from '../metrics';
import { useTheme } from '../theme';
import { useBackHandler } from '../useBackHandler';
import { Backdrop } from './Backdrop';
import { useSheetHost } from './sheetContext';

const TALL_SNAP_POINTS = ['82%'];
const FULL_SNAP_POINTS = ['100%'];

// Leaves horizontal drags to the scroll views inside the sheet.
const PAN_ACTIVATION_OFFSET_Y: [number, number] = [-8, 8];

export interface SheetPanelProps {
  isOpen: boolean;
  /** By default, the sheet is as tall as its `SheetContent`. A virtualized list needs `isTall`. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({
  isOpen,
  isTall = false,
  onClose,
  children,
}: SheetPanelProps): React.JSX.Element {
  const { registerOpenSheet } = useSheetHost();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationsMs.long });
  const backdropOpacity = useSharedValue(0);
  const tallSnapPoints = isShortScreen || isLargeText ? FULL_SNAP_POINTS : TALL_SNAP_POINTS;

  useBackHandler(isOpen, () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose()));

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? 1 : 0, { duration: durationsMs.long }));
  }, [isOpen, backdropOpacity]);

  useEffect(() => {
    if (isOpen) return registerOpenSheet();
    sheetRef.current?.forceClose();
  }, [isOpen, registerOpenSheet]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.backdrop, { opacity: backdropOpacity }]}>
        <Backdrop onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={PAN_ACTIVATION_OFFSET_Y}
        animationConfigs={animationConfigs}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableBlurKeyboardOnGesture
        enableDynamicSizing={!isTall}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        snapPoints={isTall ? tallSnapPoints : undefined}
        topInset={insets.top + spacing.md}
        onClose={isOpen ? onClose : undefined}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): React.JSX.Element {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): React.JSX.Element {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    opacity: 0.7,
  },
});
