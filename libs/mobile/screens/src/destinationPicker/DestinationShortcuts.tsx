import { getItemName } from '@snipstow/core';
import { findMoveViolation, toDestination, type MovedSubtrees } from '@snipstow/domain';
import { useRecentDestinationsQuery } from '@snipstow/feature-items';
import { Chip, ChipRow } from '@snipstow/ui';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ItemImage } from '../components/ItemImage';

export interface DestinationShortcutsProps {
  excludedId: string | null;
  subtrees: MovedSubtrees;
  onSelect: (destinationId: string) => void;
  onCreate?: () => void;
}

/** "New container", and the recent destinations that accept the moved items. */
export function DestinationShortcuts({
  excludedId,
  subtrees,
  onSelect,
  onCreate,
}: DestinationShortcutsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: recentContainers = [] } = useRecentDestinationsQuery();
  const containers = recentContainers.filter(
    (container) =>
      container.id !== excludedId && findMoveViolation(subtrees, toDestination(container)) === null,
  );

  return (
    <ChipRow>
      {onCreate && (
        <Chip icon={Plus} label={t('organize.picker.newContainer')} onPress={onCreate} />
      )}
      {containers.map((container) => (
        <Chip
          key={container.id}
          icon={History}
          leading={
            container.thumbPath === null ? undefined : (
              <ItemImage thumbPath={container.thumbPath} size={26} />
            )
          }
          label={getItemName(t, container)}
          accessibilityLabel={t('organize.picker.recent', { name: getItemName(t, container) })}
          onPress={() => onSelect(container.id)}
        />
      ))}
    </ChipRow>
  );
}
