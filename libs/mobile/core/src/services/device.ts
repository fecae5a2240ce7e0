import type { Timestamp } from '@snipstow/domain';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'notDetermined';

export interface AppLifecycle {
  /** Calls `listener` each time the app becomes active again. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface Clock {
  getTime: () => Timestamp;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'failure';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}

export interface IdGenerator {
  /** Returns a random UUID. */
  generateId: () => string;
}

export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/** Writes to the device's console. Nothing is stored or sent. */
export interface Logger {
  logError: (message: string, error: unknown) => void;
}

export interface NetworkMonitor {
  /** Calls `listener` each time connectivity changes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings, where permissions are granted. */
  openAppSettings: () => Promise<void>;
}
