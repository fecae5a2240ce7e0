import type { CaptureDraft } from '@snipstow/database';
import { assertCapacity } from '@snipstow/domain';
import { getRemainingItemCount } from '@snipstow/feature-items';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { resumeCapture, retryFailedDrafts } from '../batch/batchQueue';
import { clearFinishedEntries, subscribeToErrors } from '../batch/batchStore';
import { capturePhotos, type PhotoSource } from '../capturePhotos';
import { useCaptureServices } from '../CaptureProvider';
import type { DraftTarget } from '../drafts/draftSteps';

interface PhotoCapture {
  /** Requests run one after another, so each sees the capacity that the previous one left. */
  requestCapture: (getPhotos: PhotoSource) => void;
  /** Does nothing while an earlier call is unfinished, so a double tap makes one request. */
  requestCaptureOnce: (getPhotos: PhotoSource) => void;
  waitForCaptures: () => Promise<void>;
}

interface CaptureListeners {
  /** Called at launch for a photo that the previous process was reviewing. */
  onUnsavedDraft: (draft: CaptureDraft) => void;
  onQueueError: (error: unknown) => void;
}

/** Checks the limit, before the camera asks for permission, and starts a new batch. */
export function useStartCaptureMutation(): UseMutationResult<void, Error, void> {
  const services = useCaptureServices();
  return useMutation({
    mutationFn: async () => {
      assertCapacity(await getRemainingItemCount(services, services.database), 1);
      clearFinishedEntries(services.batchStore);
    },
  });
}

/** `onCaptured` is called once for each request that stored a photo. */
export function usePhotoCapture(
  target: DraftTarget,
  onCaptured: (firstDraft: CaptureDraft) => void,
): PhotoCapture {
  const services = useCaptureServices();
  const [mutex] = useState(() => new Mutex());
  const hasPendingRequestRef = useRef(false);
  // A mutation starts asynchronously, after the next tap could arrive, so it only reports failures.
  const { mutate: reportFailure } = useMutation({
    mutationFn: (capture: Promise<void>) => capture,
  });

  function runCapture(getPhotos: PhotoSource): Promise<void> {
    return mutex.runExclusive(async () => {
      const [firstDraft] = await capturePhotos(services, getPhotos, target);
      if (firstDraft !== undefined) onCaptured(firstDraft);
    });
  }

  return {
    requestCapture: (getPhotos) => reportFailure(runCapture(getPhotos)),
    requestCaptureOnce: (getPhotos) => {
      if (hasPendingRequestRef.current) return;
      hasPendingRequestRef.current = true;
      reportFailure(runCapture(getPhotos).finally(() => (hasPendingRequestRef.current = false)));
    },
    waitForCaptures: () => mutex.waitForUnlock(),
  };
}

/** Resumes the drafts at launch, and retries failed ones on foreground and after a purchase. */
export function useCaptureRecovery(listeners: CaptureListeners): void {
  const services = useCaptureServices();
  const onUnsavedDraft = useEffectEvent(listeners.onUnsavedDraft);
  const onQueueError = useEffectEvent(listeners.onQueueError);

  useEffect(() => {
    resumeCapture(services).then(
      (draft) => draft && onUnsavedDraft(draft),
      (error: unknown) => services.logger.logError('Failed to resume the capture drafts', error),
    );
    const subscriptions = [
      subscribeToErrors(services.batchStore, (error) => onQueueError(error)),
      services.appLifecycle.subscribeToForeground(() => retryFailedDrafts(services)),
      services.entitlementStore.subscribe(({ premium }, previous) => {
        if (premium && !previous.premium) retryFailedDrafts(services);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);
}

export function useRetryFailedDrafts(): () => void {
  const services = useCaptureServices();
  return () => retryFailedDrafts(services);
}
