import { useSetting } from '@snipstow/core';
import { useSaveDraftMutation } from '@snipstow/feature-capture';
import { createDefaultFields } from '@snipstow/feature-items';
import { Card } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { ItemImage } from '../components/ItemImage';
import { ItemForm } from '../itemForm/ItemForm';
import type { RootScreenProps } from '../navigation/routes';
import { FORM_PHOTO_SIZE } from './photoEdit/PhotoButton';

export function NewItemScreen({ route }: RootScreenProps<'NewItem'>): React.JSX.Element {
  const { draftId, parentId, images } = route.params;
  const { t } = useTranslation();
  const defaultLeadDays = useSetting('defaultLeadDays');
  const saveMutation = useSaveDraftMutation(draftId);

  return (
    <ItemForm
      title={t('capture.newItem.title')}
      initialFields={{ ...createDefaultFields(defaultLeadDays), parentId }}
      photo={
        <Card>
          <ItemImage thumbPath={images.thumbPath} size={FORM_PHOTO_SIZE} />
        </Card>
      }
      onSave={(fields) => saveMutation.mutateAsync({ ...fields, ...images })}
    />
  );
}
