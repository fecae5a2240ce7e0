import { durationsMs, radii, spacing } from '@snipstow/design-tokens';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Footer } from '../layout/Footer';
import { useTheme } from '../theme';
import { Backdrop } from './Backdrop';

// Without both, Android applies the insets twice. The library forwards them to the native Modal.
const EDGE_TO_EDGE_PROPS = { statusBarTranslucent: true, navigationBarTranslucent: true };

export type DialogAction = Pick<ButtonProps, 'label' | 'variant' | 'onPress'>;

export interface ConfirmationDialogProps {
  title: string;
  message?: string;
  footnote?: string;
  actions: readonly DialogAction[];
  cancelLabel: string;
  /** Called after any choice. The parent then stops rendering the dialog. */
  onClose: () => void;
}

/** Opens on mount. The chosen action runs once it has closed, because iOS shows one modal at a time. */
export function ConfirmationDialog({
  title,
  message,
  footnote,
  actions,
  cancelLabel,
  onClose,
}: ConfirmationDialogProps): React.JSX.Element {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const [hasOpened, setHasOpened] = useState(false);
  const [choice, setChoice] = useState<DialogAction | 'cancel' | null>(null);

  useEffect(() => Keyboard.dismiss(), []);

  function selectChoice(selectedChoice: DialogAction | 'cancel'): void {
    setChoice((earlierChoice) => earlierChoice ?? selectedChoice);
  }

  function handleHide(): void {
    onClose();
    if (choice !== 'cancel') choice?.onPress();
  }

  return (
    <Modal
      isVisible={choice === null}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationsMs.long}
      animationOutTiming={durationsMs.medium}
      backdropOpacity={1}
      backdropTransitionInTiming={durationsMs.long}
      backdropTransitionOutTiming={durationsMs.medium}
      customBackdrop={<Backdrop onPress={() => selectChoice('cancel')} />}
      deviceHeight={frame.height}
      {...EDGE_TO_EDGE_PROPS}
      style={styles.modal}
      onBackButtonPress={() => selectChoice('cancel')}
      onModalShow={() => setHasOpened(true)}
      onModalHide={handleHide}
    >
      <ScrollView
        alwaysBounceVertical={false}
        onAccessibilityEscape={() => selectChoice('cancel')}
        style={[styles.panel, !hasOpened && styles.opening, { backgroundColor: colors.surface }]}
      >
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        )}
        {footnote !== undefined && (
          <Text variant="label" color="secondaryText" style={styles.message}>
            {footnote}
          </Text>
        )}
        <Footer>
          {actions.map((action) => (
            <Button key={action.label} {...action} onPress={() => selectChoice(action)} />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={() => selectChoice('cancel')} />
        </Footer>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  panel: {
    flexGrow: 0,
    maxHeight: '90%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  // A destructive button must not catch a second tap while it slides past the finger.
  opening: { pointerEvents: 'none' },
  title: { marginTop: spacing.xl, marginBottom: spacing.sm, marginHorizontal: spacing.lg },
  message: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
