import { NO_FILTERS, type Tag } from '@snipstow/domain';
import { useTagsQuery } from '@snipstow/feature-items';
import { EmptyState, Screen, Sheet } from '@snipstow/ui';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/BackHeader';
import { QueryBoundary } from '../components/QueryBoundary';
import type { TabScreenProps } from '../navigation/routes';
import { TagForm } from './TagForm';
import { TagList } from './TagList';

export function TagsScreen({ navigation }: TabScreenProps<'Tags'>): React.JSX.Element {
  const { t } = useTranslation();
  const tagsQuery = useTagsQuery();
  // The tag stays set while the sheet closes.
  const [editedTag, setEditedTag] = useState<Tag | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(tag: Tag): void {
    setEditedTag(tag);
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function showItems(tag: Tag): void {
    closeSheet();
    navigation.push('Search', {
      filters: { ...NO_FILTERS, tagIds: [tag.id] },
      focusesInput: false,
    });
  }

  return (
    <Screen>
      <BackHeader title={t('settings.tags.title')} />
      <QueryBoundary query={tagsQuery}>
        {(tags) =>
          tags.length === 0 ? (
            <EmptyState
              icon={TagIcon}
              title={t('settings.tags.emptyTitle')}
              message={t('settings.tags.emptyMessage')}
            />
          ) : (
            <TagList tags={tags} onSelect={openSheet} />
          )
        }
      </QueryBoundary>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet}>
        {editedTag && (
          <TagForm
            tag={editedTag}
            allTags={tagsQuery.data ?? []}
            onShowItems={() => showItems(editedTag)}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </Screen>
  );
}
