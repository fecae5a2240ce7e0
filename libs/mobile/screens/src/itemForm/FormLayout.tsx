import { Banner, Footer, spacing, useBottomPadding, useTheme } from '@snipstow/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSnackbarAnchor } from '../snackbar/snackbarHooks';

// Keeps the focused field, and the tag suggestions below it, clear of the submit button.
const FOCUSED_FIELD_CLEARANCE = 150;

export interface FormLayoutProps {
  errorMessage: string | undefined;
  submitButton: ReactNode;
  children: ReactNode;
}

/** Scrolling fields above a submit button that stays on top of the keyboard. */
export function FormLayout({
  errorMessage,
  submitButton,
  children,
}: FormLayoutProps): React.JSX.Element {
  const { colors } = useTheme();
  const bottomPadding = useBottomPadding();
  const handleFooterLayout = useSnackbarAnchor();

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
        <Footer style={{ backgroundColor: colors.background }} onLayout={handleFooterLayout}>
          {errorMessage !== undefined && (
            <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
          )}
          {submitButton}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
