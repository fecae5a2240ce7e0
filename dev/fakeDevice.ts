import type {
  AppLifecycle,
  Clock,
  HapticEffect,
  Haptics,
  KeyValueStore,
  Logger,
  NetworkMonitor,
  SystemSettings,
} from '@snipstow/core';
import type { Timestamp } from '@snipstow/domain';
import { addDays } from 'date-fns/addDays';
import { createNanoEvents } from 'nanoevents';

export interface FakeAppLifecycle extends AppLifecycle {
  enterForeground: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const events = createNanoEvents<{ foreground: () => void }>();
  return {
    subscribeToForeground: (listener) => events.on('foreground', listener),
    enterForeground: () => events.emit('foreground'),
  };
}

/** The time changes only through these functions. */
export interface FakeClock extends Clock {
  setTime: (time: Timestamp | Date) => void;
  advanceTime: (durationMs: number) => void;
  /** Keeps the local time of day. `dayCount` may be negative. */
  advanceDays: (dayCount: number) => void;
}

export function createFakeClock(initialTime: Timestamp | Date): FakeClock {
  let time = Number(initialTime);

  function setTime(nextTime: Timestamp | Date): void {
    time = Number(nextTime);
  }

  return {
    setTime,
    getTime: () => time,
    advanceTime: (durationMs) => setTime(time + durationMs),
    advanceDays: (dayCount) => setTime(addDays(time, dayCount)),
  };
}

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => playedEffects.push(effect) };
}

export interface FakeLogger extends Logger {
  loggedErrors: { message: string; error: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const loggedErrors: FakeLogger['loggedErrors'] = [];
  return { loggedErrors, logError: (message, error) => loggedErrors.push({ message, error }) };
}

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const events = createNanoEvents<{ change: (isConnected: boolean) => void }>();
  return {
    subscribeToConnectivity: (listener) => events.on('change', listener),
    setConnected: (isConnected) => events.emit('change', isConnected),
  };
}

export interface FakeSystemSettings extends SystemSettings {
  countOpenRequests: () => number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  let openRequestCount = 0;
  return {
    countOpenRequests: () => openRequestCount,
    async openAppSettings() {
      openRequestCount += 1;
    },
  };
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}
