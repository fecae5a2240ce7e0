import { getErrorMessage } from '@snipstow/core';
import type { ImageEditor } from '@snipstow/feature-capture';
import { Banner } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';

export interface PhotoNoticeProps {
  editor: ImageEditor;
}

/** Says why the last change failed, or why it has no cutout. */
export function PhotoNotice({ editor }: PhotoNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { error, fallbackReason, isProcessing } = editor;

  if (error !== null) return <Banner tone="danger" message={getErrorMessage(t, error)} />;
  if (fallbackReason === null || isProcessing) return null;
  return <Banner message={t(`capture.fallbackReasons.${fallbackReason}`)} />;
}
