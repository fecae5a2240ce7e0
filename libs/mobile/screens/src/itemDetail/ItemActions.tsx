import type { LocatedItem } from '@snipstow/domain';
import { ActionBar, ActionBarButton } from '@snipstow/ui';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveSheet } from '../move/MoveSheet';
import { useAppNavigation } from '../navigation/navigationHooks';
import { useAddChild } from './useAddChild';
import type { LastSeen } from './useLastSeen';

export interface ItemActionsProps {
  item: LocatedItem;
  lastSeen: LastSeen;
}

export function ItemActions({ item, lastSeen }: ItemActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addChild = useAddChild(item);
  const [isMoving, setIsMoving] = useState(false);

  return (
    <ActionBar>
      {item.isContainer && (
        <ActionBarButton
          icon={Plus}
          label={t('items.detail.addInside')}
          isPrimary
          onPress={addChild}
        />
      )}
      <ActionBarButton
        icon={FolderInput}
        label={t('items.detail.move')}
        onPress={() => setIsMoving(true)}
      />
      <ActionBarButton
        icon={lastSeen.isMarked ? Check : Eye}
        label={t('items.detail.markSeen')}
        onPress={lastSeen.markSeen}
      />
      <ActionBarButton
        icon={Pencil}
        label={t('items.detail.edit')}
        onPress={() => navigation.navigate('ItemEdit', { itemId: item.id })}
      />
      <MoveSheet isOpen={isMoving} itemIds={[item.id]} onClose={() => setIsMoving(false)} />
    </ActionBar>
  );
}
