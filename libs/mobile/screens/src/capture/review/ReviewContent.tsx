import type { DraftSubject, ReviewedDraft } from '@snipstow/feature-capture';
import { Banner, Button, Footer, spacing } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/navigationHooks';
import { useSnackbarAnchor } from '../../snackbar/snackbarHooks';
import { ProcessingIndicator } from './ProcessingIndicator';
import { ReviewChoices, type ReviewChoice } from './ReviewChoices';
import { ReviewPreview } from './ReviewPreview';
import { SaveSubjectsButton } from './SaveSubjectsButton';
import { SubjectGrid } from './SubjectGrid';

export interface ReviewContentProps {
  /** Undefined while the photo is processed. */
  draft: ReviewedDraft | undefined;
  cropThumbPath: string | null;
  onRetake: () => void;
}

export function ReviewContent({
  draft,
  cropThumbPath,
  onRetake,
}: ReviewContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const handleFooterLayout = useSnackbarAnchor();
  const [userChoice, setUserChoice] = useState<ReviewChoice>();
  const [userSubjects, setUserSubjects] = useState<DraftSubject[]>();

  const { cutout, subjects = [] } = draft?.review ?? {};
  const cutoutThumbPath = cutout?.thumbPath ?? null;
  const choice = userChoice ?? (cutoutThumbPath === null ? 'crop' : 'cutout');
  const selectedSubjects = userSubjects ?? subjects;

  function openForm(): void {
    if (draft === undefined) return;
    const cutoutUsed = choice === 'cutout';
    const thumbPath = cutoutUsed ? cutoutThumbPath : cropThumbPath;
    const images = { photoPath: draft.photoPath, thumbPath, cutoutUsed };
    navigation.navigate('NewItem', { draftId: draft.id, parentId: draft.parentId, images });
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {choice === 'subjects' ? (
          <SubjectGrid
            subjects={subjects}
            selectedSubjects={selectedSubjects}
            onChange={setUserSubjects}
          />
        ) : (
          <ReviewPreview
            cropThumbPath={cropThumbPath}
            cutoutThumbPath={cutoutThumbPath}
            showsCutout={choice === 'cutout'}
          >
            {draft === undefined && <ProcessingIndicator />}
          </ReviewPreview>
        )}
        {cutout?.fallbackReason && (
          <Banner message={t(`capture.fallbackReasons.${cutout.fallbackReason}`)} />
        )}
        <ReviewChoices
          review={draft?.review}
          selectedChoice={draft ? choice : null}
          onSelect={setUserChoice}
        />
      </ScrollView>
      <Footer style={styles.footer} onLayout={handleFooterLayout}>
        <Button label={t('capture.review.retake')} variant="secondary" onPress={onRetake} />
        <View style={styles.primaryAction}>
          {draft && choice === 'subjects' ? (
            <SaveSubjectsButton draft={draft} subjects={selectedSubjects} />
          ) : (
            <Button
              label={t('capture.review.continue')}
              isDisabled={draft === undefined}
              onPress={openForm}
            />
          )}
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { flexDirection: 'row' },
  primaryAction: { flex: 1 },
});
