import type { PhotoSource } from '@snipstow/feature-capture';
import { useBackHandler } from '@snipstow/ui';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraControls } from '../camera/CameraControls';
import { CameraLayout } from '../camera/CameraLayout';
import { CameraProblemView } from '../camera/CameraProblemView';
import { useCamera } from '../camera/useCamera';

export interface ReplacementCameraProps {
  onCapture: (getPhotos: PhotoSource) => void;
  onLibraryPress: () => void;
  onClose: () => void;
}

/** Covers the item form, which stays mounted with its input. It closes after one shot. */
export function ReplacementCamera({
  onCapture,
  onLibraryPress,
  onClose,
}: ReplacementCameraProps): React.JSX.Element {
  const camera = useCamera();
  const hasCapturedRef = useRef(false);
  useBackHandler(true, onClose);

  function takePhoto(): void {
    if (hasCapturedRef.current) return;
    hasCapturedRef.current = true;
    onCapture(() => camera.takePhoto().finally(onClose));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {camera.problem === null ? (
        <CameraLayout controller={camera} onClose={onClose}>
          <CameraControls
            isShutterEnabled={camera.isReady}
            onShutterPress={takePhoto}
            onLibraryPress={onLibraryPress}
          />
        </CameraLayout>
      ) : (
        <CameraProblemView
          problem={camera.problem}
          onLibraryPress={onLibraryPress}
          onRetry={camera.restartCamera}
          onClose={onClose}
        />
      )}
    </View>
  );
}
