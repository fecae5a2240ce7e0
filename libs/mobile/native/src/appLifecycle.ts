import type { AppLifecycle } from '@snipstow/core';
import { AppState } from 'react-native';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
