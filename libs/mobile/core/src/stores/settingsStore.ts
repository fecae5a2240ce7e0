import type { SortOrder, Timestamp } from '@snipstow/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/device';
import { createPersistedStore } from './createPersistedStore';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  defaultLeadDays: number;
  attentionThreshold: number;
  keepDiscarded: boolean;
  sortOrder: SortOrder;
  appearance: ThemePreference;
  isSyncEnabled: boolean;
  hasRequestedNotificationPermission: boolean;
  lastExportedAt: Timestamp | null;
}

export type SettingsStore = StoreApi<Settings>;

const DEFAULT_SETTINGS: Settings = {
  defaultLeadDays: 7,
  attentionThreshold: 60,
  keepDiscarded: false,
  sortOrder: 'newest',
  appearance: 'system',
  isSyncEnabled: false,
  hasRequestedNotificationPermission: false,
  lastExportedAt: null,
};

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  return createPersistedStore(keyValueStore, 'settings', DEFAULT_SETTINGS);
}
