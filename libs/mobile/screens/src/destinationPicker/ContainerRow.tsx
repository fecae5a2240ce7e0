import { formatShortPath, getItemName } from '@snipstow/core';
import {
  findMoveViolation,
  toDestination,
  type LocatedItem,
  type MovedSubtrees,
} from '@snipstow/domain';
import { Icon, ListRow, SelectionMark } from '@snipstow/ui';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemImage } from '../components/ItemImage';

const IMAGE_SIZE = 48;

interface TopLevelRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export interface ContainerRowProps extends TopLevelRowProps {
  container: LocatedItem;
  subtrees: MovedSubtrees;
  showsPath: boolean;
}

/** A container that cannot take the moved items is disabled, and its subtitle gives the reason. */
export function ContainerRow({
  container,
  subtrees,
  showsPath,
  isSelected,
  onPress,
}: ContainerRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const violation = findMoveViolation(subtrees, toDestination(container));

  function getSubtitle(): string {
    if (violation !== null) return t(`organize.picker.violations.${violation}`);
    if (showsPath) return formatShortPath(t, container.path);
    const count = container.childCount;
    return count === 0 ? t('organize.picker.empty') : t('items.count', { count });
  }

  return (
    <ListRow
      role="radio"
      leading={<ItemImage thumbPath={container.thumbPath} size={IMAGE_SIZE} />}
      title={getItemName(t, container)}
      subtitle={getSubtitle()}
      trailing={isSelected && <SelectionMark isSelected />}
      hasChevron={container.childCount > 0 && violation === null}
      isChecked={isSelected}
      isDisabled={violation !== null}
      onPress={onPress}
    />
  );
}

export function TopLevelRow({ isSelected, onPress }: TopLevelRowProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ListRow
      role="radio"
      leading={
        <View style={styles.icon}>
          <Icon icon={LayoutGrid} size={24} />
        </View>
      }
      title={t('items.topLevel')}
      subtitle={t('organize.picker.topLevelHint')}
      trailing={isSelected && <SelectionMark isSelected />}
      isChecked={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', width: IMAGE_SIZE, height: IMAGE_SIZE },
});
