import { Button, EmptyState, Screen } from '@snipstow/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crashed')}
        message={t('common.crashedMessage')}
      >
        <Button label={t('common.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
