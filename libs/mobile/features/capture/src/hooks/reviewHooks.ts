import type { CaptureDraft, DraftSubject } from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import type { NewItem } from '@snipstow/feature-items';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCaptureServices } from '../CaptureProvider';
import {
  discardDraft,
  prepareReview,
  saveSubjects,
  type ReviewedDraft,
} from '../drafts/reviewDraft';
import { saveDraft } from '../drafts/saveDraft';

/** `onCropReady` is called before segmentation, with a thumbnail to show in the meantime. */
export function useDraftReviewQuery(
  draftId: string,
  onCropReady: (cropThumbPath: string) => void,
): UseQueryResult<ReviewedDraft> {
  const services = useCaptureServices();
  return useQuery({
    queryKey: ['draftReview', draftId],
    queryFn: () => prepareReview(services, draftId, onCropReady),
  });
}

export function useDiscardDraftMutation(): UseMutationResult<void, Error, string> {
  const services = useCaptureServices();
  return useMutation({ mutationFn: (draftId) => discardDraft(services, draftId) });
}

export function useSaveDraftMutation(draftId: string): UseMutationResult<Item[], Error, NewItem> {
  const services = useCaptureServices();
  return useMutation({
    mutationFn: (newItem) => saveDraft(services, draftId, [newItem]),
    meta: { showsErrorInline: true },
  });
}

export function useSaveSubjectsMutation(
  draft: CaptureDraft,
): UseMutationResult<Item[], Error, DraftSubject[]> {
  const services = useCaptureServices();
  return useMutation({ mutationFn: (subjects) => saveSubjects(services, draft, subjects) });
}
