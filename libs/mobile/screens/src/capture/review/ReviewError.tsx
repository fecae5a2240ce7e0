import { getErrorMessage, PhotoError } from '@snipstow/core';
import { Button, EmptyState, Footer } from '@snipstow/ui';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

export interface ReviewErrorProps {
  error: Error;
  onRetry: () => void;
  onRetake: () => void;
}

export function ReviewError({ error, onRetry, onRetake }: ReviewErrorProps): React.JSX.Element {
  const { t } = useTranslation();
  const canRetry = !(error instanceof PhotoError);

  return (
    <>
      <EmptyState
        icon={ImageOff}
        tone="warning"
        title={t('capture.review.errorTitle')}
        message={getErrorMessage(t, error)}
      />
      <Footer>
        {canRetry && <Button label={t('common.retry')} onPress={onRetry} />}
        <Button
          label={t('capture.review.tryAnotherPhoto')}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={onRetake}
        />
      </Footer>
    </>
  );
}
