import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmationDialog } from '@snipstow/ui';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface LeaveConfirmation {
  /** Lets the next navigation leave the screen without the question. */
  allowLeaving: () => void;
  /** The caller renders this. */
  dialog: ReactNode;
}

/** Asks before any navigation, Android Back and the iOS edge swipe included, drops unsaved input. */
export function useLeaveConfirmation(hasUnsavedInput: boolean): LeaveConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isAllowedRef.current = true;
    },
    dialog: blockedAction !== null && (
      <ConfirmationDialog
        title={t('items.form.leaveTitle')}
        message={t('items.form.leaveMessage')}
        actions={[
          {
            label: t('items.form.leave'),
            variant: 'destructive',
            onPress: () => navigation.dispatch(blockedAction),
          },
        ]}
        cancelLabel={t('items.form.keepEditing')}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
