import { useStartCaptureMutation } from '@snipstow/feature-capture';
import { useAppNavigation } from '../navigation/navigationHooks';

/** Returns a function that opens the camera, or the upgrade prompt at the free limit. */
export function useStartCapture(): (parentId: string | null) => void {
  const navigation = useAppNavigation();
  const startMutation = useStartCaptureMutation();
  return (parentId) =>
    startMutation.mutate(undefined, {
      onSuccess: () => navigation.navigate('Capture', { parentId }),
    });
}
