import { useServices } from '@snipstow/core';
import { useFileCleanupQuery } from '@snipstow/feature-items';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { createSyncEngine, type SyncEngine } from './engine/createSyncEngine';
import type { SyncState } from './engine/syncState';

type SyncCommand = 'signIn' | 'approveUpload' | 'declineUpload' | 'dismissMalformedRecords';

const SyncContext = createContext<SyncEngine | null>(null);

export function SyncProvider({ children }: PropsWithChildren): React.JSX.Element {
  const services = useServices();
  const [engine] = useState(() => createSyncEngine(services));
  // A pull reuses downloaded files that no row references yet, which the cleanup would delete.
  const isCleanupComplete = useFileCleanupQuery().isFetched;

  useEffect(
    () => (isCleanupComplete ? engine.startListening() : undefined),
    [engine, isCleanupComplete],
  );

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (engine === null) throw new Error('useSyncEngine requires a SyncProvider');
  return engine;
}

export function useSyncState(): SyncState {
  return useStore(useSyncEngine().stateStore);
}

export function useSyncCommandMutation(): UseMutationResult<void, Error, SyncCommand> {
  const engine = useSyncEngine();
  return useMutation({ mutationFn: (command) => engine[command]() });
}
