import type { BackupFlow } from '@snipstow/feature-backup';
import { createContext, useContext } from 'react';

export const BackupFlowContext = createContext<BackupFlow | null>(null);

export function useBackupFlow(): BackupFlow {
  const flow = useContext(BackupFlowContext);
  if (flow === null) throw new Error('useBackupFlow requires a BackupProvider ancestor');
  return flow;
}
