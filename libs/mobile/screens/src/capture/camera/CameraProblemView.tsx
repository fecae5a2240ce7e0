import { useServices } from '@snipstow/core';
import { Button, EmptyState, Footer, HeaderBar, IconButton, Screen } from '@snipstow/ui';
import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useSnackbarAnchor } from '../../snackbar/snackbarHooks';
import type { CameraProblem } from './useCamera';

export interface CameraProblemViewProps {
  problem: CameraProblem;
  onLibraryPress: () => void;
  onRetry: () => void;
  onClose: () => void;
}

export function CameraProblemView({
  problem,
  onLibraryPress,
  onRetry,
  onClose,
}: CameraProblemViewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const openSettingsMutation = useMutation({ mutationFn: () => systemSettings.openAppSettings() });
  const handleFooterLayout = useSnackbarAnchor();

  return (
    <Screen>
      <HeaderBar
        leading={
          <IconButton icon={X} size={26} label={t('capture.camera.close')} onPress={onClose} />
        }
      />
      <EmptyState
        icon={CameraOff}
        tone={problem === 'failed' ? 'warning' : 'neutral'}
        title={t(`capture.cameraProblems.${problem}.title`)}
        message={t(`capture.cameraProblems.${problem}.message`)}
      />
      <Footer onLayout={handleFooterLayout}>
        <Button icon={Images} label={t('capture.camera.library')} onPress={onLibraryPress} />
        {problem === 'denied' && (
          <Button
            label={t('capture.cameraProblems.openSettings')}
            variant="secondary"
            onPress={openSettingsMutation.mutate}
          />
        )}
        {problem === 'failed' && (
          <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
        )}
      </Footer>
    </Screen>
  );
}
