import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { getErrorMessage, useServices } from '@snipstow/core';
import type { Item, ItemFields } from '@snipstow/domain';
import { Button, HeaderBar, Screen, TextButton } from '@snipstow/ui';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReturnToContainer } from '../navigation/navigationHooks';
import { useDeleteFlow } from '../removal/useDeleteFlow';
import { FormLayout } from './FormLayout';
import { itemFormSchema, selectChangedFields, toFormValues } from './formValues';
import { ItemFormFields } from './ItemFormFields';
import { useLeaveConfirmation } from './useLeaveConfirmation';

export interface ItemFormProps {
  title: string;
  /** Read once, on mount. */
  initialFields: ItemFields;
  /** The stored item, when editing. */
  item?: Item;
  /** Shown beside the name. */
  photo: ReactNode;
  /** Shown below the photo and the name. */
  photoNotice?: ReactNode;
  hasUnsavedPhoto?: boolean;
  isSaveDisabled?: boolean;
  /** After it resolves, the form returns to the parent's view. A rejection shows in the form. */
  onSave: (fields: ItemFields, changedFields: Partial<ItemFields>) => Promise<unknown>;
}

/** The whole screen for creating or editing an item. */
export function ItemForm({
  title,
  item,
  photo,
  photoNotice,
  hasUnsavedPhoto = false,
  isSaveDisabled = false,
  onSave,
  ...props
}: ItemFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const returnToContainer = useReturnToContainer();
  const [initialFields] = useState(props.initialFields);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  // A ref, because a second tap can arrive before React renders the disabled button.
  const isSavingRef = useRef(false);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toFormValues(initialFields),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const leaveConfirmation = useLeaveConfirmation(isDirty || hasUnsavedPhoto);
  const deleteFlow = useDeleteFlow(() => {
    leaveConfirmation.allowLeaving();
    navigation.goBack();
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => setSaveErrorMessage(undefined),
      }),
    [form],
  );

  async function saveFields(fields: ItemFields): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await onSave(fields, selectChangedFields(initialFields, fields));
    } catch (error) {
      isSavingRef.current = false;
      setSaveErrorMessage(getErrorMessage(t, error));
      return;
    }
    haptics.playEffect('success');
    leaveConfirmation.allowLeaving();
    returnToContainer(fields.parentId);
  }

  return (
    <Screen>
      <HeaderBar
        title={title}
        leading={<TextButton label={t('common.cancel')} onPress={() => navigation.goBack()} />}
      />
      <FormLayout
        errorMessage={
          Object.keys(errors).length > 0 ? t('items.form.shortenText') : saveErrorMessage
        }
        submitButton={
          <Button
            label={t('common.save')}
            isDisabled={isSaveDisabled}
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit(saveFields)()}
          />
        }
      >
        <FormProvider {...form}>
          <ItemFormFields item={item} photo={photo} photoNotice={photoNotice} />
        </FormProvider>
        {item && (
          <Button
            icon={Trash}
            label={t('items.form.delete')}
            variant="danger"
            onPress={() => deleteFlow.requestDelete([item.id])}
          />
        )}
      </FormLayout>
      {leaveConfirmation.dialog}
      {deleteFlow.dialog}
    </Screen>
  );
}
