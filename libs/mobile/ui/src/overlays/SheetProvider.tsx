import { PortalProvider } from '@gorhom/portal';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsSheetOpenContext, SheetContext } from './sheetContext';

export interface SheetProviderProps {
  /** The accessible name of the backdrop. */
  closeLabel: string;
  /** Stays visible above the sheets. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Draws sheets above `children`, which it hides from screen readers while a sheet is open. */
export function SheetProvider({
  closeLabel,
  overlay,
  children,
}: SheetProviderProps): React.JSX.Element {
  const [openCount, setOpenCount] = useState(0);
  const host = useMemo(() => {
    function registerOpenSheet(): () => void {
      setOpenCount((count) => count + 1);
      return () => setOpenCount((count) => count - 1);
    }
    return { closeLabel, registerOpenSheet };
  }, [closeLabel]);

  return (
    <SheetContext value={host}>
      <IsSheetOpenContext value={openCount > 0}>
        <View collapsable={false} style={styles.container}>
          <PortalProvider>
            <View collapsable={false} aria-hidden={openCount > 0} style={styles.container}>
              {children}
            </View>
          </PortalProvider>
        </View>
        {overlay}
      </IsSheetOpenContext>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
