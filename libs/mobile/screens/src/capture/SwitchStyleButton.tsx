import type { ThumbnailStyle } from '@snipstow/core';
import { Button } from '@snipstow/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';

export interface SwitchStyleButtonProps {
  cutoutUsed: boolean;
  onPress: (style: ThumbnailStyle) => void;
}

/** Offers the thumbnail style that the item does not have. */
export function SwitchStyleButton({
  cutoutUsed,
  onPress,
}: SwitchStyleButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const otherStyle = cutoutUsed ? 'crop' : 'cutout';
  return (
    <Button
      icon={cutoutUsed ? ImageIcon : Scissors}
      label={t(`capture.styles.${otherStyle}`)}
      variant="secondary"
      onPress={() => onPress(otherStyle)}
    />
  );
}
