import { itemFieldsSchema, type Item, type ItemFields } from '@snipstow/domain';
import { useUpdateItemMutation } from '@snipstow/feature-items';
import { Card } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { ItemImage } from '../components/ItemImage';
import { ItemForm } from '../itemForm/ItemForm';
import { useReportMove } from '../move/moveFeedback';

export interface ItemEditFormProps {
  item: Item;
}

export function ItemEditForm({ item }: ItemEditFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const updateMutation = useUpdateItemMutation();
  const reportMove = useReportMove();

  async function saveChanges(update: Partial<ItemFields>): Promise<void> {
    const { moveBatch } = await updateMutation.mutateAsync({ itemId: item.id, update });
    if (moveBatch !== null) reportMove(moveBatch);
  }

  return (
    <ItemForm
      title={t('items.form.editTitle')}
      item={item}
      initialFields={itemFieldsSchema.parse({ ...item, parentId: item.effectiveParentId })}
      photo={
        <Card>
          <ItemImage thumbPath={item.thumbPath} size={84} />
        </Card>
      }
      onSave={(_fields, changedFields) => saveChanges(changedFields)}
    />
  );
}
