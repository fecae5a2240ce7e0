import { getErrorMessage } from '@snipstow/core';
import { useCaptureRecovery } from '@snipstow/feature-capture';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/navigationHooks';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

/** Reopens an interrupted review at launch, and reports queue failures on any screen. */
export function CaptureMonitor(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();

  useCaptureRecovery({
    onUnsavedDraft: ({ id, parentId }) =>
      navigation.navigate('CutoutReview', { draftId: id, parentId }),
    onQueueError: (error) =>
      showSnackbar({
        message: t('capture.batch.notSaved', { message: getErrorMessage(t, error) }),
      }),
  });
  return null;
}
