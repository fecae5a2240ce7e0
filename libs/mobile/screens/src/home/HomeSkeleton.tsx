import { LargeTitle, radii, Skeleton } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GridSkeleton, SkeletonGroup } from '../components/skeletons';
import { useGridLayout } from '../itemGrid/useGridLayout';

export function HomeSkeleton(): React.JSX.Element {
  const { t } = useTranslation();
  const { columnCount } = useGridLayout(2);

  return (
    <SkeletonGroup>
      <LargeTitle title={t('common.tabs.archive')} />
      <Skeleton style={styles.searchField} />
      <Skeleton style={styles.chips} />
      <GridSkeleton columnCount={columnCount} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  searchField: { height: 48, borderRadius: radii.control },
  chips: { width: '75%', height: 36, borderRadius: radii.chip },
});
