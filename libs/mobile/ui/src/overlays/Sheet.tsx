import { Portal } from '@gorhom/portal';
import { durationsMs } from '@snipstow/design-tokens';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetProps = SheetPanelProps;

/**
 * Mounts `children` anew for each opening, in a portal outside the current screen. State that an
 * input displays must live inside `children`, because props reach the portal one render late.
 */
export function Sheet(props: SheetProps): React.JSX.Element | null {
  const { isOpen } = props;
  const sheetId = useId();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openingCount, setOpeningCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpeningCount(openingCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (phase !== 'closed') Keyboard.dismiss();
  }, [phase]);

  useEffect(() => {
    if (phase !== 'closing') return;
    const timer = setTimeout(() => setPhase('closed'), durationsMs.long + durationsMs.short);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') return null;
  return (
    <Portal>
      <SheetPanel key={`${sheetId}-${openingCount}`} {...props} />
    </Portal>
  );
}
