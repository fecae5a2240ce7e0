import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Intercepts Android Back while `isEnabled`. The handler that was enabled last has priority. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
