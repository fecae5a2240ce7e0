import { Skeleton, spacing } from '@snipstow/ui';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const LIST_ROW_COUNT = 6;
const GRID_ROW_COUNT = 3;

/** Announces a group of `Skeleton`s as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {children}
    </View>
  );
}

export function ListSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup>
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} style={styles.listRow} />
      ))}
    </SkeletonGroup>
  );
}

export function GridSkeleton({ columnCount }: { columnCount: number }): React.JSX.Element[] {
  return Array.from({ length: GRID_ROW_COUNT }, (_, rowIndex) => (
    <View key={rowIndex} style={styles.gridRow}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Skeleton key={columnIndex} style={styles.tile} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.lg },
  listRow: { height: 64 },
  gridRow: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, aspectRatio: 0.9 },
});
