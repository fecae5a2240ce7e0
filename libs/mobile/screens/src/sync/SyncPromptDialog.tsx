import { useSyncCommandMutation, type SyncPrompt } from '@snipstow/feature-sync';
import { ConfirmationDialog } from '@snipstow/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiStores } from '../app/uiStores';
import { useProviderName } from './useProviderName';

export interface SyncPromptDialogProps {
  prompt: SyncPrompt;
  onClose: () => void;
}

export function SyncPromptDialog({ prompt, onClose }: SyncPromptDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const provider = useProviderName();
  const { mutate: runCommand } = useSyncCommandMutation();
  const { snackbarStore } = useUiStores();

  // The dialog replaces the notice that points to it.
  useEffect(() => snackbarStore.getState().dismissSnackbar(), [snackbarStore]);

  return (
    <ConfirmationDialog
      title={t(`sync.prompts.${prompt}.title`)}
      message={t(`sync.prompts.${prompt}.message`, { provider })}
      actions={[
        { label: t(`sync.prompts.${prompt}.approve`), onPress: () => runCommand('approveUpload') },
        {
          label: t(`sync.prompts.${prompt}.decline`),
          variant: 'secondary',
          onPress: () => runCommand('declineUpload'),
        },
      ]}
      cancelLabel={t('sync.notNow')}
      onClose={onClose}
    />
  );
}
