import { getItemName } from '@snipstow/core';
import { useItemDetailQuery } from '@snipstow/feature-items';
import { Button, Footer } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';

export interface ConfirmDestinationButtonProps {
  /** `current` means that the items are already at the destination. */
  mode: 'move' | 'choose' | 'current';
  destinationId: string | null;
  onPress: () => void;
}

export function ConfirmDestinationButton({
  mode,
  destinationId,
  onPress,
}: ConfirmDestinationButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: destination, isPending } = useItemDetailQuery(destinationId);
  const isMissing = destinationId !== null && !destination && !isPending;
  const label = destination
    ? t(`organize.picker.${mode}.container`, { name: getItemName(t, destination) })
    : t(`organize.picker.${mode}.topLevel`);

  return (
    <Footer>
      <Button
        label={isMissing || isPending ? t('organize.picker.chooseTitle') : label}
        isDisabled={mode === 'current' || isMissing}
        isLoading={isPending}
        onPress={onPress}
      />
    </Footer>
  );
}
