import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ItemSearch, LocatedItem } from '@snipstow/domain';
import type { PagedQuery } from '@snipstow/feature-items';
import { ListGroup, spacing } from '@snipstow/ui';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { getPagedListProps } from '../components/pagedListProps';
import { ResultRow } from './ResultRow';

export interface ResultListProps {
  query: PagedQuery<LocatedItem>;
  search: ItemSearch;
}

export function ResultList({ query, search }: ResultListProps): React.JSX.Element {
  const listRef = useRef<FlashListRef<LocatedItem>>(null);
  const lastIndex = (query.data?.length ?? 0) - 1;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.text, search.filters, search.sortOrder]);

  return (
    <FlashList
      {...getPagedListProps(query)}
      ref={listRef}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <ListGroup isFirst={index === 0} isLast={index === lastIndex}>
          <ResultRow item={item} queryText={search.text} />
        </ListGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
