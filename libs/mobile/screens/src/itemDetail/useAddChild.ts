import {
  findMoveViolation,
  NEW_ITEM_SUBTREE,
  toDestination,
  type LocatedItem,
} from '@snipstow/domain';
import { useTranslation } from 'react-i18next';
import { useStartCapture } from '../capture/useStartCapture';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

/** Returns a function that opens the camera for `container`, or says why nothing fits inside. */
export function useAddChild(container: LocatedItem): () => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const startCapture = useStartCapture();

  return () => {
    const violation = findMoveViolation(NEW_ITEM_SUBTREE, toDestination(container));
    if (violation === null) startCapture(container.id);
    else showSnackbar({ message: t(`errors.${violation}`) });
  };
}
