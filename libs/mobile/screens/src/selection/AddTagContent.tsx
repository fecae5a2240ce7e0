import { useServices } from '@snipstow/core';
import { MAX_TAG_LENGTH, splitTagText, tagNameSchema } from '@snipstow/domain';
import { useAddTagsMutation } from '@snipstow/feature-items';
import { SheetContent, TextField } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TagSuggestions } from '../components/TagSuggestions';
import { getLengthFeedback } from '../format/lengthFeedback';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

export interface AddTagContentProps {
  itemIds: readonly string[];
  onDone: () => void;
}

export function AddTagContent({ itemIds, onDone }: AddTagContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const addTagsMutation = useAddTagsMutation();
  const [text, setText] = useState('');

  function addTags(tagText: string): void {
    const tagNames = splitTagText(tagText).filter((part) => part.trim() !== '');
    if (tagNames.length === 0 || !tagNameSchema.safeParse(tagText).success) return;
    addTagsMutation.mutate({ itemIds, tagNames }, { onSuccess: () => reportAddedTag(tagText) });
  }

  function reportAddedTag(name: string): void {
    haptics.playEffect('success');
    showSnackbar({ message: t('organize.selection.tagAdded', { name, count: itemIds.length }) });
    onDone();
  }

  return (
    <SheetContent title={t('organize.selection.addTagTitle', { count: itemIds.length })}>
      <TextField
        label={t('organize.selection.tagName')}
        placeholder={t('items.form.addTag')}
        value={text}
        autoCapitalize="none"
        enterKeyHint="done"
        {...getLengthFeedback(t, text, MAX_TAG_LENGTH)}
        onChangeText={setText}
        onSubmitEditing={() => addTags(text.trim())}
      />
      <TagSuggestions text={text} onSelect={addTags} />
    </SheetContent>
  );
}
