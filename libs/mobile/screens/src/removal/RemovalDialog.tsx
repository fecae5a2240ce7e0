import { getItemName } from '@snipstow/core';
import type { ChildPolicy, RemovalSummary } from '@snipstow/feature-items';
import { ConfirmationDialog, type DialogAction } from '@snipstow/ui';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export interface RemovalDialogProps {
  kind: 'delete' | 'discard';
  summary: RemovalSummary;
  onConfirm: (childPolicy: ChildPolicy) => void;
  onClose: () => void;
}

/** Confirms a removal and, for containers, asks what happens to their contents. */
export function RemovalDialog({
  kind,
  summary,
  onConfirm,
  onClose,
}: RemovalDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const { singleItem, selectedCount, descendantCount } = summary;
  const title =
    singleItem === null
      ? t(`organize.removal.${kind}.countedTitle`, { count: selectedCount })
      : t(`organize.removal.${kind}.namedTitle`, { name: getItemName(t, singleItem) });
  const hasContents = descendantCount > 0;
  const contentsQuestion = t('organize.removal.contents', { count: descendantCount });
  const consequence = t(`organize.removal.${kind}.consequence`);

  // Children that a sync adds while the dialog is open are never removed unasked.
  const confirmAction: DialogAction = {
    label: hasContents ? getKeepChildrenLabel(t, summary) : t(`organize.removal.${kind}.confirm`),
    variant: hasContents ? 'primary' : 'destructive',
    onPress: () => onConfirm('moveChildrenToParent'),
  };
  const includeChildrenAction: DialogAction = {
    label: t(`organize.removal.${kind}.confirmAll`, { count: selectedCount + descendantCount }),
    variant: 'destructive',
    onPress: () => onConfirm('includeChildren'),
  };

  return (
    <ConfirmationDialog
      title={title}
      message={hasContents ? contentsQuestion : consequence}
      footnote={hasContents ? consequence : undefined}
      actions={hasContents ? [confirmAction, includeChildrenAction] : [confirmAction]}
      cancelLabel={t('common.cancel')}
      onClose={onClose}
    />
  );
}

function getKeepChildrenLabel(t: TFunction, summary: RemovalSummary): string {
  const { singleItem, descendantCount: count } = summary;
  if (singleItem === null) return t('organize.removal.moveUp', { count });
  if (singleItem.status === 'discarded') return t('organize.removal.keepDiscarded', { count });
  const parent = singleItem.path.at(-1);
  return parent === undefined
    ? t('organize.removal.moveToTopLevel', { count })
    : t('organize.removal.moveToParent', { count, name: getItemName(t, parent) });
}
