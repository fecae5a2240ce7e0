import { useServices } from '@snipstow/core';
import { itemFieldsSchema, type Item, type ItemFields } from '@snipstow/domain';
import { useImageEditor } from '@snipstow/feature-capture';
import { useUpdateItemMutation } from '@snipstow/feature-items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoField } from '../capture/photoEdit/PhotoField';
import { PhotoNotice } from '../capture/photoEdit/PhotoNotice';
import { ReplacementCamera } from '../capture/photoEdit/ReplacementCamera';
import { ItemForm } from '../itemForm/ItemForm';
import { useReportMove } from '../move/moveFeedback';

export interface ItemEditFormProps {
  item: Item;
}

export function ItemEditForm({ item }: ItemEditFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const updateMutation = useUpdateItemMutation();
  const reportMove = useReportMove();
  const imageEditor = useImageEditor(item);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function saveChanges(changedFields: Partial<ItemFields>): Promise<void> {
    const { moveBatch } = await imageEditor.saveImages((images) =>
      updateMutation.mutateAsync({ itemId: item.id, update: { ...changedFields, images } }),
    );
    if (moveBatch !== null) reportMove(moveBatch);
  }

  function pickPhoto(): void {
    setIsCameraOpen(false);
    imageEditor.replacePhoto(photoLibrary.pickPhotos);
  }

  return (
    <>
      <View aria-hidden={isCameraOpen} collapsable={false} style={styles.form}>
        <ItemForm
          title={t('items.form.editTitle')}
          item={item}
          initialFields={itemFieldsSchema.parse({ ...item, parentId: item.effectiveParentId })}
          photo={
            <PhotoField
              editor={imageEditor}
              onCameraPress={() => setIsCameraOpen(true)}
              onLibraryPress={pickPhoto}
            />
          }
          photoNotice={<PhotoNotice editor={imageEditor} />}
          hasUnsavedPhoto={imageEditor.isChanged || imageEditor.isProcessing}
          isSaveDisabled={imageEditor.isProcessing}
          onSave={(_fields, changedFields) => saveChanges(changedFields)}
        />
      </View>
      {isCameraOpen && (
        <ReplacementCamera
          onCapture={imageEditor.replacePhoto}
          onLibraryPress={pickPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
