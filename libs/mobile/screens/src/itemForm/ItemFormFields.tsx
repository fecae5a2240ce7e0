import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Item } from '@snipstow/domain';
import { ListGroup, spacing, SwitchRow, TextField } from '@snipstow/ui';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExpiryRows } from '../expiry/ExpiryRows';
import { getLengthFeedback } from '../format/lengthFeedback';
import type { ItemFormValues } from './formValues';
import { LocationField } from './LocationField';
import { TagField } from './TagField';

export interface ItemFormFieldsProps {
  item: Item | undefined;
  photo: ReactNode;
  photoNotice: ReactNode;
}

export function ItemFormFields({
  item,
  photo,
  photoNotice,
}: ItemFormFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { control } = useFormContext<ItemFormValues>();
  const name = useController({ control, name: 'name' }).field;
  const parentId = useController({ control, name: 'parentId' }).field;
  const tags = useController({ control, name: 'tags' }).field;
  const expiryDate = useController({ control, name: 'expiryDate' }).field;
  const leadDays = useController({ control, name: 'reminderLeadDays' }).field;
  const isContainer = useController({ control, name: 'isContainer' }).field;
  const note = useController({ control, name: 'note' }).field;
  const childCount = item?.childCount ?? 0;

  return (
    <>
      <View style={styles.nameRow}>
        {photo}
        <View style={styles.name}>
          <TextField
            label={t('items.form.name')}
            placeholder={t('items.form.optional')}
            value={name.value}
            enterKeyHint="done"
            {...getLengthFeedback(t, name.value, MAX_NAME_LENGTH)}
            onChangeText={name.onChange}
          />
        </View>
      </View>
      {photoNotice}
      <LocationField itemId={item?.id} parentId={parentId.value} onChange={parentId.onChange} />
      <TagField value={tags.value} onChange={tags.onChange} />
      <ListGroup>
        <ExpiryRows
          item={item}
          expiryDate={expiryDate.value}
          reminderLeadDays={leadDays.value}
          onExpiryDateChange={expiryDate.onChange}
          onLeadDaysChange={leadDays.onChange}
        />
        <SwitchRow
          icon={PackageOpen}
          title={t('items.form.isContainer')}
          subtitle={childCount > 0 ? t('items.form.holdsItems', { count: childCount }) : undefined}
          isOn={isContainer.value}
          isDisabled={childCount > 0 && isContainer.value}
          onChange={isContainer.onChange}
        />
      </ListGroup>
      <TextField
        label={t('items.form.note')}
        placeholder={t('items.form.optional')}
        value={note.value}
        multiline
        {...getLengthFeedback(t, note.value, MAX_NOTE_LENGTH)}
        onChangeText={note.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1, paddingTop: spacing.md },
});
