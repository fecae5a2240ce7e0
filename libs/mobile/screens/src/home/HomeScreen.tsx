import { useSetting } from '@snipstow/core';
import { useChildrenQuery } from '@snipstow/feature-items';
import { HeaderBar, IconButton, Screen } from '@snipstow/ui';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { AttentionBadge } from '../cleanup/AttentionBadge';
import { QueryBoundary } from '../components/QueryBoundary';
import { SortButton } from '../components/SortButton';
import { ItemGrid } from '../itemGrid/ItemGrid';
import type { TabScreenProps } from '../navigation/routes';
import { SelectButton } from '../selection/SelectButton';
import { SelectionHeader } from '../selection/SelectionHeader';
import { useSelectionMode } from '../selection/selectionHooks';
import { CAPTURE_BUTTON_CLEARANCE, CaptureButton } from './CaptureButton';
import { EmptyArchive } from './EmptyArchive';
import { HomeHeader } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeTile } from './HomeTile';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): React.JSX.Element {
  const { t } = useTranslation();
  const itemsQuery = useChildrenQuery(null, useSetting('sortOrder'));
  const isSelecting = useSelectionMode();
  const hasItems = itemsQuery.data !== undefined && itemsQuery.data.length > 0;

  const headerButtons = hasItems && (
    <>
      <IconButton
        icon={History}
        label={t('organize.history.title')}
        onPress={() => navigation.navigate('MoveHistory')}
      />
      <SortButton />
      <SelectButton />
    </>
  );

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader scope={{ parentId: null }} />
      ) : (
        <HeaderBar leading={hasItems && <AttentionBadge />} trailing={headerButtons} />
      )}
      <QueryBoundary query={itemsQuery} skeleton={<HomeSkeleton />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyArchive />
          ) : (
            <ItemGrid
              query={itemsQuery}
              phoneColumnCount={2}
              Tile={HomeTile}
              header={isSelecting ? null : <HomeHeader />}
              bottomPadding={CAPTURE_BUTTON_CLEARANCE}
            />
          )
        }
      </QueryBoundary>
      {hasItems && !isSelecting && <CaptureButton />}
    </Screen>
  );
}
