import type { BatchEntry } from '@snipstow/feature-capture';
import { Icon, radii, useTheme, type ColorRole } from '@snipstow/ui';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ItemImage } from '../../components/ItemImage';

const UNSAVED_FILLS = { queued: 'fill', failed: 'warningFill', rejected: 'dangerFill' } as const;

export interface EntryImageProps {
  entry: BatchEntry;
  size: number;
  /** The fill behind a saved thumbnail. */
  savedFill?: ColorRole;
}

export function EntryImage({
  entry,
  size,
  savedFill = 'surface',
}: EntryImageProps): React.JSX.Element {
  const { colors } = useTheme();
  const { status } = entry;
  const backgroundColor = colors[status === 'saved' ? savedFill : UNSAVED_FILLS[status]];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {status === 'queued' && <ActivityIndicator aria-hidden color={colors.text} />}
      {status === 'saved' && <ItemImage thumbPath={entry.item.thumbPath} size={size} />}
      {status === 'failed' && <Icon icon={RotateCw} size={size / 3} color="warningText" />}
      {status === 'rejected' && <Icon icon={ImageOff} size={size / 3} color="dangerText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
