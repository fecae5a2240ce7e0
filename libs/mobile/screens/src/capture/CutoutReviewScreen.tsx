import { useDiscardDraftMutation, useDraftReviewQuery } from '@snipstow/feature-capture';
import { Screen } from '@snipstow/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/BackHeader';
import type { RootScreenProps } from '../navigation/routes';
import { ReviewContent } from './review/ReviewContent';
import { ReviewError } from './review/ReviewError';

export function CutoutReviewScreen({
  navigation,
  route,
}: RootScreenProps<'CutoutReview'>): React.JSX.Element {
  const { draftId, parentId } = route.params;
  const { t } = useTranslation();
  const [earlyCropPath, setEarlyCropPath] = useState<string | null>(null);
  const { data: draft, error, refetch } = useDraftReviewQuery(draftId, setEarlyCropPath);
  const { mutate: discardDraft } = useDiscardDraftMutation();

  // This screen stays below the form, so it ends the flow. A saved draft has nothing to discard.
  useEffect(
    () => navigation.addListener('beforeRemove', () => discardDraft(draftId)),
    [navigation, discardDraft, draftId],
  );

  function retakePhoto(): void {
    // A review that was resumed at launch has no camera below it; popTo then replaces this screen.
    navigation.popTo('Capture', { parentId });
  }

  function retryReview(): void {
    setEarlyCropPath(null);
    void refetch();
  }

  return (
    <Screen>
      <BackHeader title={t('capture.review.title')} />
      {error === null ? (
        <ReviewContent
          draft={draft}
          cropThumbPath={draft?.review.cropThumbPath ?? earlyCropPath}
          onRetake={retakePhoto}
        />
      ) : (
        <ReviewError error={error} onRetry={retryReview} onRetake={retakePhoto} />
      )}
    </Screen>
  );
}
