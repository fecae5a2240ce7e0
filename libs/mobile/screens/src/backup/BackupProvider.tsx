import { useServices } from '@snipstow/core';
import { createBackupFlow } from '@snipstow/feature-backup';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../snackbar/snackbarHooks';
import { BackupFlowContext } from './backupFlowContext';
import { BackupSheet } from './BackupSheet';

/** Hosts the flow above the navigator, because a restore unmounts the first-launch screen. */
export function BackupProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const [flow] = useState(() =>
    createBackupFlow(services, (operation) =>
      showSnackbar({
        message: t(operation === 'export' ? 'backup.exportCancelled' : 'backup.restoreCancelled'),
      }),
    ),
  );

  useEffect(() => flow.deleteStaleFiles(), [flow]);

  return (
    <BackupFlowContext value={flow}>
      {children}
      <BackupSheet flow={flow} />
    </BackupFlowContext>
  );
}
