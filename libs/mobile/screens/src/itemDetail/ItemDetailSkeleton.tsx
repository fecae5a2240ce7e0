import { Skeleton } from '@snipstow/ui';
import { StyleSheet } from 'react-native';
import { GridSkeleton, SkeletonGroup } from '../components/skeletons';
import { useGridLayout } from '../itemGrid/useGridLayout';

export function ItemDetailSkeleton(): React.JSX.Element {
  const { columnCount } = useGridLayout(3);

  return (
    <SkeletonGroup>
      <Skeleton style={styles.summary} />
      <Skeleton style={styles.actions} />
      <GridSkeleton columnCount={columnCount} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { height: 134 },
  actions: { height: 60 },
});
