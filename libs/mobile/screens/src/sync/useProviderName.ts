import { useServices } from '@snipstow/core';
import { useTranslation } from 'react-i18next';

export function useProviderName(): string {
  const { t } = useTranslation();
  return t(`sync.providers.${useServices().syncStore.provider}`);
}
