import { isSyncActive, type Unsubscribe } from '@snipstow/core';
import { dismissMalformedRecords, resetSyncState, setCloudErased } from '@snipstow/database';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { performRun, publishSummary, type EngineServices } from './performRun';
import { createRunScheduler } from './runScheduler';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

/** Changes in quick succession share one run. */
const CHANGE_DEBOUNCE_MS = 1000;

export interface SyncEngine {
  stateStore: StoreApi<SyncState>;
  /** Syncs now and after each trigger, whenever sync is active. */
  startListening: () => Unsubscribe;
  requestSync: () => void;
  /** Opens the platform's consent or account screen, so only a user action may call it. */
  signIn: () => Promise<void>;
  /** Accepts the account-changed or cloud-erased prompt: the whole archive is uploaded again. */
  approveUpload: () => Promise<void>;
  /** Declines either prompt. Sync stays off, and turning it on asks again. */
  declineUpload: () => Promise<void>;
  dismissMalformedRecords: () => Promise<void>;
}

export function createSyncEngine(services: EngineServices): SyncEngine {
  const { database, logger, settingsStore } = services;
  const stateStore = createStore(() => INITIAL_SYNC_STATE);
  const scheduler = createRunScheduler((signal) => performRun(services, stateStore, signal));

  /** The status is off while sync is inactive, and before `startListening`. */
  function requestRun(delayMs?: number): void {
    if (stateStore.getState().status !== 'off') scheduler.requestRun(delayMs);
  }

  function stopSync(): Promise<void> {
    stateStore.setState({ status: 'off', failure: null, progress: null });
    return scheduler.cancelRuns();
  }

  function applyActivation(): void {
    const wasActive = stateStore.getState().status !== 'off';
    if (isSyncActive(services) === wasActive) return;
    if (wasActive) {
      void stopSync();
    } else {
      stateStore.setState({ status: 'syncing' });
      requestRun();
    }
  }

  return {
    stateStore,
    requestSync: () => requestRun(),

    startListening() {
      const subscriptions = [
        settingsStore.subscribe(applyActivation),
        services.entitlementStore.subscribe(applyActivation),
        services.appLifecycle.subscribeToForeground(() => requestRun()),
        services.networkMonitor.subscribeToConnectivity((isConnected) => {
          if (isConnected) requestRun();
        }),
        services.events.on('itemsChanged', ({ source }) => {
          if (source === 'local') requestRun(CHANGE_DEBOUNCE_MS);
        }),
      ];
      void publishSummary(services, stateStore);
      applyActivation();
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        void stopSync();
      };
    },

    async signIn() {
      try {
        await services.syncStore.signIn();
      } catch (error) {
        // The following run finds the same cause and shows it in the status.
        logger.logError('Cloud sign-in failed', error);
      }
      requestRun();
    },

    async approveUpload() {
      const wasSyncEnabled = settingsStore.getState().isSyncEnabled;
      // No run may overlap the reset, or it would commit its old cursor afterward.
      settingsStore.setState({ isSyncEnabled: false });
      await scheduler.cancelRuns();
      try {
        await database.runTransaction(resetSyncState);
      } catch (error) {
        settingsStore.setState({ isSyncEnabled: wasSyncEnabled });
        throw error;
      }
      await publishSummary(services, stateStore);
      settingsStore.setState({ isSyncEnabled: true });
    },

    async declineUpload() {
      await setCloudErased(database, false);
      settingsStore.setState({ isSyncEnabled: false });
      await publishSummary(services, stateStore);
    },

    async dismissMalformedRecords() {
      await dismissMalformedRecords(database);
      await publishSummary(services, stateStore);
    },
  };
}
