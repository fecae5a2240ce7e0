import { useIsFocused } from '@react-navigation/native';
import { useServices } from '@snipstow/core';
import {
  useBatchEntries,
  usePhotoCapture,
  type CaptureMode,
  type PhotoSource,
} from '@snipstow/feature-capture';
import { Pill, useBackHandler } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReturnToContainer } from '../navigation/navigationHooks';
import type { RootScreenProps } from '../navigation/routes';
import { BatchProgress } from './batch/BatchProgress';
import { BATCH_STRIP_HEIGHT, BatchStrip } from './batch/BatchStrip';
import { DoneButton } from './batch/DoneButton';
import { CameraControls } from './camera/CameraControls';
import { CameraLayout } from './camera/CameraLayout';
import { CameraProblemView } from './camera/CameraProblemView';
import { DestinationChip } from './camera/DestinationChip';
import { ModeSwitch } from './camera/ModeSwitch';
import { RemainingItemsPill } from './camera/RemainingItemsPill';
import { useCamera } from './camera/useCamera';

export function CaptureScreen({
  navigation,
  route,
}: RootScreenProps<'Capture'>): React.JSX.Element {
  const { parentId } = route.params;
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const returnToContainer = useReturnToContainer();
  const camera = useCamera();
  const entries = useBatchEntries();
  // Only the batch strip can retry or remove a photo that an earlier batch failed to save.
  const hasFailedEntry = entries.some((entry) => entry.status === 'failed');
  const [mode, setMode] = useState<CaptureMode>(hasFailedEntry ? 'batch' : 'single');
  const isBatch = mode === 'batch';
  const itemCount = entries.filter((entry) => entry.status !== 'rejected').length;

  const capture = usePhotoCapture({ mode, parentId }, (draft) => {
    if (draft.mode === 'single')
      navigation.navigate('CutoutReview', { draftId: draft.id, parentId });
    else if (camera.problem !== null) navigation.navigate('NameItems', { parentId });
  });

  /** The screen still receives taps while the next one slides in. */
  function captureOnce(getPhotos: PhotoSource): void {
    if (navigation.isFocused()) capture.requestCaptureOnce(getPhotos);
  }

  /** Leaving stops the camera, which would cancel a shot that it has not delivered yet. */
  function leaveAfterCaptures(leaveScreen: () => void): void {
    void capture.waitForCaptures().then(() => navigation.isFocused() && leaveScreen());
  }

  function closeScreen(): void {
    leaveAfterCaptures(() => (itemCount > 0 ? returnToContainer(parentId) : navigation.goBack()));
  }

  useBackHandler(useIsFocused(), closeScreen);

  if (camera.problem !== null) {
    return (
      <CameraProblemView
        problem={camera.problem}
        onLibraryPress={() => captureOnce(photoLibrary.pickPhotos)}
        onRetry={camera.restartCamera}
        onClose={closeScreen}
      />
    );
  }

  return (
    <CameraLayout
      controller={camera}
      headerControl={
        <DestinationChip
          parentId={parentId}
          onChange={(id) => navigation.setParams({ parentId: id })}
        />
      }
      notices={
        <>
          {isBatch && entries.length === 0 && <Pill label={t('capture.batch.hint')} />}
          <BatchProgress entries={entries} />
          <RemainingItemsPill />
        </>
      }
      onClose={closeScreen}
    >
      <CameraControls
        isShutterEnabled={camera.isReady}
        overlapHeight={isBatch ? BATCH_STRIP_HEIGHT : 0}
        trailing={
          isBatch &&
          itemCount > 0 && (
            <DoneButton
              count={itemCount}
              onPress={() =>
                leaveAfterCaptures(() => navigation.navigate('NameItems', { parentId }))
              }
            />
          )
        }
        onShutterPress={() =>
          isBatch ? capture.requestCapture(camera.takePhoto) : captureOnce(camera.takePhoto)
        }
        onLibraryPress={() =>
          captureOnce((maxCount) => photoLibrary.pickPhotos(isBatch ? maxCount : 1))
        }
      >
        {isBatch && <BatchStrip entries={entries} />}
        <ModeSwitch selectedMode={mode} onChange={setMode} />
      </CameraControls>
    </CameraLayout>
  );
}
