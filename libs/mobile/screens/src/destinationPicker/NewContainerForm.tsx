import { getErrorMessage, getItemName } from '@snipstow/core';
import {
  findMoveViolation,
  MAX_NAME_LENGTH,
  toDestination,
  TOP_LEVEL_DESTINATION,
  type MovedSubtrees,
} from '@snipstow/domain';
import { useCreateItemMutation, useItemDetailQuery } from '@snipstow/feature-items';
import { Banner, Button, SheetContent, TextField } from '@snipstow/ui';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLengthFeedback } from '../format/lengthFeedback';

export interface NewContainerDefaults {
  name: string;
  parentId: string | null;
}

export interface NewContainerFormProps {
  defaults: NewContainerDefaults;
  /** What will go into the container. It must fit below the container's level. */
  subtrees: MovedSubtrees;
  onCreated: (containerId: string) => void;
  onCancel: () => void;
}

export function NewContainerForm({
  defaults,
  subtrees,
  onCreated,
  onCancel,
}: NewContainerFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: parent } = useItemDetailQuery(defaults.parentId);
  const createMutation = useCreateItemMutation();
  const isSubmittedRef = useRef(false);
  const [name, setName] = useState(defaults.name);
  const lengthFeedback = getLengthFeedback(t, name, MAX_NAME_LENGTH);
  const violation = findMoveViolation(
    { ...subtrees, height: subtrees.height + 1 },
    parent ? toDestination(parent) : TOP_LEVEL_DESTINATION,
  );
  const isValid = name.trim() !== '' && lengthFeedback.error === undefined && violation === null;

  function createContainer(): void {
    if (!isValid || isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    createMutation.mutate(
      { name, parentId: defaults.parentId },
      {
        onSuccess: (container) => onCreated(container.id),
        onError: () => (isSubmittedRef.current = false),
      },
    );
  }

  return (
    <SheetContent title={t('organize.picker.newContainer')}>
      <TextField
        label={t('organize.picker.containerName')}
        hint={
          parent
            ? t('organize.picker.createdIn.container', { name: getItemName(t, parent) })
            : t('organize.picker.createdIn.topLevel')
        }
        value={name}
        autoFocus
        enterKeyHint="done"
        {...lengthFeedback}
        onChangeText={setName}
        onSubmitEditing={createContainer}
      />
      {violation !== null && <Banner tone="danger" message={t(`errors.${violation}`)} />}
      {createMutation.isError && (
        <Banner tone="danger" message={getErrorMessage(t, createMutation.error)} />
      )}
      <Button
        label={t('organize.picker.create')}
        isDisabled={!isValid}
        isLoading={createMutation.isPending}
        onPress={createContainer}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </SheetContent>
  );
}
