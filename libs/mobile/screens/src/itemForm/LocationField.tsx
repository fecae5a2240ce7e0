import { formatShortPath } from '@snipstow/core';
import { useItemDetailQuery } from '@snipstow/feature-items';
import { Field, Icon, spacing, Text, Touchable, useFieldFrameStyle } from '@snipstow/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DestinationPickerSheet } from '../destinationPicker/DestinationPickerSheet';

export interface LocationFieldProps {
  /** Undefined for an item that is not saved yet. */
  itemId: string | undefined;
  parentId: string | null;
  onChange: (parentId: string | null) => void;
}

export function LocationField({
  itemId,
  parentId,
  onChange,
}: LocationFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: parent } = useItemDetailQuery(parentId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isParentMissing = parentId !== null && parent === null;
  const frameStyle = useFieldFrameStyle({ hasError: isParentMissing });
  const path = parent ? [...parent.path, parent] : [];
  const pathText = parent || parentId === null ? formatShortPath(t, path) : '';

  return (
    <Field
      label={t('items.form.location')}
      error={isParentMissing ? t('errors.destinationUnavailable') : undefined}
    >
      <Touchable
        aria-label={`${t('items.form.location')}, ${pathText}`}
        style={[frameStyle, styles.control]}
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon icon={Package} />
        <Text style={styles.path}>{pathText}</Text>
        <Icon icon={ChevronRight} size={18} color="secondaryText" />
      </Touchable>
      <DestinationPickerSheet
        isOpen={isPickerOpen}
        purpose="choose"
        movedItemIds={itemId === undefined ? [] : [itemId]}
        initialParentId={isParentMissing ? null : parentId}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  path: { flex: 1, paddingVertical: spacing.sm },
});
