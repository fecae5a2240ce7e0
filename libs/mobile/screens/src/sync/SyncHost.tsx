import { useIsPremium } from '@snipstow/core';
import { getPendingPrompt, SyncProvider, useSyncState } from '@snipstow/feature-sync';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../snackbar/snackbarHooks';
import { useProviderName } from './useProviderName';

export function SyncHost({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <SyncProvider>
      <PromptNotice />
      {children}
    </SyncProvider>
  );
}

/** Sync can stop on any screen. The prompt waits in Settings, so that it interrupts nothing. */
function PromptNotice(): null {
  const { t } = useTranslation();
  const provider = useProviderName();
  const showSnackbar = useShowSnackbar();
  const isPremium = useIsPremium();
  const prompt = getPendingPrompt(useSyncState());

  useEffect(() => {
    if (prompt === null || !isPremium) return;
    showSnackbar({ message: t(`sync.prompts.${prompt}.notice`, { provider }) });
  }, [isPremium, prompt, provider, showSnackbar, t]);

  return null;
}
