import type { AttentionCriteria, LocalDate } from '@snipstow/domain';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import type { Settings } from './settingsStore';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settingsStore, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useServices().settingsStore.setState;
}

export function useIsPremium(): boolean {
  return useStore(useServices().entitlementStore, (entitlement) => entitlement.premium);
}

export function useToday(): LocalDate {
  return useStore(useServices().todayStore, (state) => state.today);
}

export function useAttentionCriteria(): AttentionCriteria {
  return { today: useToday(), attentionThreshold: useSetting('attentionThreshold') };
}
