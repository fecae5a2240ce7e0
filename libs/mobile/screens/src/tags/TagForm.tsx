import { useServices } from '@snipstow/core';
import { getTagId, MAX_TAG_LENGTH, tagNameSchema, type Tag } from '@snipstow/domain';
import { useDeleteTagMutation, useRenameTagMutation } from '@snipstow/feature-items';
import { Button, ConfirmationDialog, SheetContent, TextField } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ButtonRow } from '../components/ButtonRow';
import { getLengthFeedback } from '../format/lengthFeedback';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

export interface TagFormProps {
  tag: Tag;
  allTags: readonly Tag[];
  onShowItems: () => void;
  onClose: () => void;
}

export function TagForm({ tag, allTags, onShowItems, onClose }: TagFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const renameMutation = useRenameTagMutation();
  const deleteMutation = useDeleteTagMutation();
  const [text, setText] = useState(tag.name);
  const [openDialog, setOpenDialog] = useState<'merge' | 'delete' | null>(null);
  const { name, itemCount: count } = tag;
  const newName = text.trim();
  const isValid = tagNameSchema.safeParse(newName).success;
  const newTagId = getTagId(newName);
  const targetName = allTags.find(({ id }) => id === newTagId && id !== tag.id)?.name;
  const dialogProps = { cancelLabel: t('common.cancel'), onClose: () => setOpenDialog(null) };

  function reportSuccess(message: string): void {
    haptics.playEffect('success');
    showSnackbar({ message });
    onClose();
  }

  function renameTag(): void {
    const message =
      targetName === undefined
        ? t('settings.tags.renamed', { name: newName })
        : t('settings.tags.merged', { name: targetName });
    renameMutation.mutate({ tagId: tag.id, newName }, { onSuccess: () => reportSuccess(message) });
  }

  function deleteTag(): void {
    const message = t('settings.tags.deleted', { name });
    deleteMutation.mutate(tag.id, { onSuccess: () => reportSuccess(message) });
  }

  function submitName(): void {
    if (!isValid) return;
    Keyboard.dismiss();
    if (newName === name) onClose();
    else if (targetName === undefined) renameTag();
    else setOpenDialog('merge');
  }

  return (
    <SheetContent title={t('settings.tags.edit')}>
      <TextField
        label={t('settings.tags.name')}
        hint={
          targetName === undefined
            ? t('settings.tags.mergeHint')
            : t('settings.tags.mergeTargetHint', { name: targetName })
        }
        error={newName === '' ? t('settings.tags.nameRequired') : undefined}
        {...getLengthFeedback(t, text, MAX_TAG_LENGTH)}
        value={text}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button
        label={t('common.save')}
        isDisabled={!isValid}
        isLoading={renameMutation.isPending}
        onPress={submitName}
      />
      <ButtonRow>
        <Button
          label={t('settings.tags.showItems', { count })}
          variant="secondary"
          onPress={onShowItems}
        />
        <Button
          label={t('settings.tags.delete')}
          variant="danger"
          isLoading={deleteMutation.isPending}
          onPress={() => setOpenDialog('delete')}
        />
      </ButtonRow>
      {openDialog === 'merge' && targetName !== undefined && (
        <ConfirmationDialog
          {...dialogProps}
          title={t('settings.tags.mergeTitle', { name, targetName })}
          message={t('settings.tags.mergeMessage', { count, targetName })}
          actions={[{ label: t('settings.tags.merge'), onPress: renameTag }]}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmationDialog
          {...dialogProps}
          title={t('settings.tags.deleteTitle', { name })}
          message={t('settings.tags.deleteMessage', { count })}
          actions={[{ label: t('common.delete'), variant: 'destructive', onPress: deleteTag }]}
        />
      )}
    </SheetContent>
  );
}
