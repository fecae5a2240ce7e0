import type { ProgressOptions, Services } from '@snipstow/core';
import { hasErrorCode } from '@snipstow/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteStaleBackupFiles } from './backupStorage';
import { exportBackup, shareBackup, type ExportedBackup } from './export/exportBackup';
import { assertNotAborted, scaleProgress } from './progress';
import { closeBackup, openBackup, type OpenedBackup } from './restore/openBackup';
import { previewRestore, type RestorePreview } from './restore/previewRestore';
import { restoreBackup, type RestoreOptions, type RestoreResult } from './restore/restoreBackup';

export type BackupOperation = 'export' | 'open' | 'restore';

export type BackupStep =
  | { name: 'running'; operation: BackupOperation }
  | { name: 'failed'; operation: BackupOperation; error: unknown }
  | { name: 'exported'; backup: ExportedBackup; isShared: boolean }
  | { name: 'opened'; backup: OpenedBackup; preview: RestorePreview }
  | { name: 'restored'; result: RestoreResult };

interface BackupFlowState {
  /** Null while no export or restore is on screen. */
  step: BackupStep | null;
  /** The progress of a running step, from 0 to 1 in steps of 0.01. */
  fraction: number;
}

export interface BackupFlow {
  store: StoreApi<BackupFlowState>;
  startExport: () => void;
  shareExport: () => void;
  pickBackup: () => void;
  confirmRestore: (options: RestoreOptions) => void;
  /** Leaves the current step, and cancels it if it is running. */
  closeStep: () => void;
  deleteStaleFiles: () => void;
}

/** Sequences the steps of an export or restore. `onCancelled` runs once the work is undone. */
export function createBackupFlow(
  services: Services,
  onCancelled: (operation: BackupOperation) => void,
): BackupFlow {
  const { documentPicker, haptics, logger } = services;
  const store = createStore<BackupFlowState>(() => ({ step: null, fraction: 0 }));
  // Operations share temporary directories, so each waits for the cleanup of the previous one.
  const mutex = new Mutex();
  let abortController = new AbortController();

  function setStep(step: BackupStep | null): void {
    store.setState({ step });
  }

  function reportError(operation: BackupOperation, error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) return onCancelled(operation);
    logger.logError(`Backup operation ${operation} failed`, error);
    haptics.playEffect('failure');
    setStep({ name: 'failed', operation, error });
  }

  function startOperation(
    operation: BackupOperation,
    task: (progress: ProgressOptions) => Promise<void>,
  ): void {
    if (store.getState().step?.name === 'running') return;
    abortController = new AbortController();
    const { signal } = abortController;
    function onProgress(fraction: number): void {
      if (!signal.aborted) store.setState({ fraction: Math.floor(fraction * 100) / 100 });
    }
    store.setState({ step: { name: 'running', operation }, fraction: 0 });
    mutex
      .runExclusive(() => task({ signal, onProgress }))
      .catch((error: unknown) => reportError(operation, error));
  }

  function shareExport(): void {
    const { step } = store.getState();
    if (step?.name !== 'exported') return;
    shareBackup(services, step.backup).then(
      (isShared) => {
        if (isShared && store.getState().step === step) setStep({ ...step, isShared });
      },
      (error: unknown) => reportError('export', error),
    );
  }

  async function exportAndShareBackup(progress: ProgressOptions): Promise<void> {
    const backup = await exportBackup(services, progress);
    setStep({ name: 'exported', backup, isShared: false });
    shareExport();
  }

  async function pickAndOpenBackup(progress: ProgressOptions): Promise<void> {
    const zipPath = await documentPicker.pickZip();
    if (zipPath === null) return setStep(null);
    const backup = await openBackup(services, zipPath, scaleProgress(progress, 0, 0.9));
    try {
      const preview = await previewRestore(services, backup, scaleProgress(progress, 0.9, 1));
      assertNotAborted(progress.signal);
      setStep({ name: 'opened', backup, preview });
    } catch (error) {
      await closeBackup(services);
      throw error;
    }
  }

  return {
    store,
    shareExport,
    startExport: () => startOperation('export', exportAndShareBackup),
    pickBackup: () => startOperation('open', pickAndOpenBackup),
    deleteStaleFiles: () => void mutex.runExclusive(() => deleteStaleBackupFiles(services)),

    confirmRestore(options) {
      const { step } = store.getState();
      if (step?.name !== 'opened') return;
      startOperation('restore', async (progress) => {
        const result = await restoreBackup(services, step.backup, options, progress);
        haptics.playEffect('success');
        setStep({ name: 'restored', result });
      });
    },

    closeStep() {
      const { step } = store.getState();
      abortController.abort();
      if (step?.name === 'opened') void mutex.runExclusive(() => closeBackup(services));
      setStep(null);
    },
  };
}
