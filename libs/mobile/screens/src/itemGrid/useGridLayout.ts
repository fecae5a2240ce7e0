import { spacing, useFontScale } from '@snipstow/ui';
import { useWindowDimensions } from 'react-native';

const WIDEST_PHONE_WIDTH = 440;

export interface GridLayout {
  columnCount: number;
  tileWidth: number;
  gap: number;
}

/** Wide screens add columns to `phoneColumnCount`, and large text removes some. */
export function useGridLayout(phoneColumnCount: 2 | 3): GridLayout {
  const { width } = useWindowDimensions();
  const widthFactor = Math.max(1, width / WIDEST_PHONE_WIDTH);
  const textFactor = Math.max(1, (1 + useFontScale()) / 2);
  const columnCount = Math.round((phoneColumnCount * widthFactor) / textFactor);
  const gap = phoneColumnCount === 2 ? spacing.md : spacing.sm;

  return { columnCount, gap, tileWidth: (width - 2 * spacing.lg + gap) / columnCount - gap };
}
