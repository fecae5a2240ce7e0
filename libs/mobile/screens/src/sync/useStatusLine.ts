import { useServices } from '@snipstow/core';
import { toLocalDate, type Timestamp } from '@snipstow/domain';
import { useSyncState, type SyncFailure } from '@snipstow/feature-sync';
import type { ColorRole } from '@snipstow/ui';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../format/dates';
import { useProviderName } from './useProviderName';

const CLOCK_REFRESH_INTERVAL_MS = 15_000;

const COLORS_BY_FAILURE: Record<SyncFailure, ColorRole> = {
  offline: 'secondaryText',
  rateLimited: 'secondaryText',
  signedOut: 'warningText',
  accountChanged: 'warningText',
  cloudDataErased: 'warningText',
  newerFormat: 'warningText',
  quotaExceeded: 'dangerText',
  storageFull: 'dangerText',
  refused: 'dangerText',
  unknown: 'dangerText',
};

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatLastSync(t: TFunction, lastSyncAt: Timestamp, elapsedMinutes: number): string {
  if (elapsedMinutes < 1) return t('sync.synced.justNow');
  if (elapsedMinutes < minutesInHour) return t('sync.synced.minutes', { count: elapsedMinutes });
  if (elapsedMinutes < minutesInDay) {
    return t('sync.synced.hours', { count: Math.floor(elapsedMinutes / minutesInHour) });
  }
  const today = toLocalDate(lastSyncAt + elapsedMinutes * millisecondsInMinute);
  return t('sync.synced.date', { relativeDate: formatRelativeDate(t, lastSyncAt, today) });
}

export function useStatusLine(): { text: string; color?: ColorRole } {
  const { t } = useTranslation();
  const { clock, syncStore } = useServices();
  const provider = useProviderName();
  const { status, failure: runFailure, progress, lastSyncAt, isCloudErased } = useSyncState();
  const elapsedMinutes = useSyncExternalStore(subscribeToClock, () =>
    lastSyncAt === null ? 0 : Math.floor((clock.getTime() - lastSyncAt) / millisecondsInMinute),
  );
  const failure = isCloudErased ? 'cloudDataErased' : runFailure;

  if (status === 'syncing') {
    if (progress === null) return { text: t('sync.syncing') };
    const { direction, ...counts } = progress;
    return { text: t(`sync.progress.${direction}`, counts) };
  }
  if (failure !== null) {
    return { text: t(`sync.failures.${failure}`, { provider }), color: COLORS_BY_FAILURE[failure] };
  }
  if (status === 'off' || lastSyncAt === null) {
    return { text: t(`sync.scope.${syncStore.provider}`) };
  }
  return { text: formatLastSync(t, lastSyncAt, elapsedMinutes) };
}
