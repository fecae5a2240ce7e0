import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useToday } from '@snipstow/core';
import { getExpiryState, type LocatedItem } from '@snipstow/domain';
import type { PagedQuery } from '@snipstow/feature-items';
import { useExpiryCountsQuery } from '@snipstow/feature-reminders';
import { ListGroup, SectionHeader, spacing } from '@snipstow/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPagedListProps } from '../components/pagedListProps';
import { DatedItemRow } from './DatedItemRow';

export interface DatedItemListProps {
  /** Its items are grouped by expiry state. */
  query: PagedQuery<LocatedItem>;
  header: React.JSX.Element;
}

export function DatedItemList({ query, header }: DatedItemListProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const { data: counts } = useExpiryCountsQuery();
  const listRef = useRef<FlashListRef<LocatedItem>>(null);

  useScrollToTop(listRef);

  function renderRow({ item, index }: ListRenderItemInfo<LocatedItem>): React.JSX.Element | null {
    const state = getExpiryState(item, today);
    if (state === 'none') return null;
    const [isFirst, isLast] = [index - 1, index + 1].map((neighborIndex) => {
      const neighbor = query.data?.[neighborIndex];
      return neighbor === undefined || getExpiryState(neighbor, today) !== state;
    });
    const name = t(`reminders.sections.${state}`);
    const count = counts?.[state];

    return (
      <>
        {isFirst && (
          <SectionHeader
            title={count === undefined ? name : t('reminders.countedSection', { name, count })}
          />
        )}
        <ListGroup isFirst={isFirst} isLast={isLast}>
          <DatedItemRow item={item} />
        </ListGroup>
      </>
    );
  }

  return (
    <FlashList
      {...getPagedListProps(query)}
      ref={listRef}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
