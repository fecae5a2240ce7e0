import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '@snipstow/core';
import {
  useSaveSubjectsMutation,
  type CaptureDraft,
  type DraftSubject,
} from '@snipstow/feature-capture';
import { Button } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';

export interface SaveSubjectsButtonProps {
  draft: CaptureDraft;
  subjects: DraftSubject[];
}

export function SaveSubjectsButton({
  draft,
  subjects,
}: SaveSubjectsButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const saveMutation = useSaveSubjectsMutation(draft);

  function openNamingPass(): void {
    haptics.playEffect('success');
    navigation.dispatch(StackActions.replace('NameItems', { parentId: draft.parentId }));
  }

  return (
    <Button
      label={t('capture.review.saveItems', { count: subjects.length })}
      isDisabled={subjects.length === 0}
      isLoading={saveMutation.isPending}
      onPress={() => saveMutation.mutate(subjects, { onSuccess: openNamingPass })}
    />
  );
}
