import { addCalendarDays, parseLocalDate, toLocalDate, type LocalDate } from '@snipstow/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppLifecycle, Clock, Unsubscribe } from '../services/device';

export type TodayStore = StoreApi<{ today: LocalDate }>;

export function createTodayStore(clock: Clock): TodayStore {
  return createStore(() => ({ today: toLocalDate(clock.getTime()) }));
}

/** Updates the store at midnight, and on foreground because timers pause in the background. */
export function startTodayUpdates(services: {
  appLifecycle: AppLifecycle;
  clock: Clock;
  todayStore: TodayStore;
}): Unsubscribe {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    const now = services.clock.getTime();
    const today = toLocalDate(now);
    services.todayStore.setState({ today });

    const nextMidnight = parseLocalDate(addCalendarDays(today, 1)).getTime();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(updateToday, nextMidnight - now);
  }

  updateToday();
  const unsubscribeFromForeground = services.appLifecycle.subscribeToForeground(updateToday);
  return () => {
    clearTimeout(midnightTimer);
    unsubscribeFromForeground();
  };
}
