import { useServices } from '@snipstow/core';
import type { Tag } from '@snipstow/domain';
import { useRemoveTagMutation, useTagsOfItemsQuery } from '@snipstow/feature-items';
import { Chip, ChipGroup, SheetContent, Skeleton, Text } from '@snipstow/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

export interface RemoveTagContentProps {
  itemIds: readonly string[];
  onDone: () => void;
}

export function RemoveTagContent({ itemIds, onDone }: RemoveTagContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const tagsQuery = useTagsOfItemsQuery(itemIds);
  const removeTagMutation = useRemoveTagMutation();

  function removeTag(tag: Tag): void {
    removeTagMutation.mutate(
      { itemIds, tagId: tag.id },
      { onSuccess: () => reportRemovedTag(tag) },
    );
  }

  function reportRemovedTag({ name, itemCount }: Tag): void {
    haptics.playEffect('success');
    showSnackbar({ message: t('organize.selection.tagRemoved', { name, count: itemCount }) });
    onDone();
  }

  return (
    <SheetContent title={t('organize.selection.removeTagTitle')}>
      <QueryBoundary query={tagsQuery} skeleton={<Skeleton style={styles.skeleton} />}>
        {(tags) =>
          tags.length === 0 ? (
            <Text variant="label" color="secondaryText">
              {t('organize.selection.noTags')}
            </Text>
          ) : (
            <ChipGroup>
              {tags.map((tag) => (
                <Chip
                  key={tag.id}
                  label={`${tag.name} · ${tag.itemCount}`}
                  accessibilityLabel={t('items.form.removeNamedTag', { name: tag.name })}
                  dotColor={tag.color}
                  trailingIcon={X}
                  onPress={() => removeTag(tag)}
                />
              ))}
            </ChipGroup>
          )
        }
      </QueryBoundary>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 36 },
});
