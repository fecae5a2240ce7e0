import { useAppNavigation } from '../navigation/navigationHooks';

export function useStartCapture(): (parentId: string | null) => void {
  const navigation = useAppNavigation();
  return (parentId) => navigation.navigate('Capture', { parentId });
}
