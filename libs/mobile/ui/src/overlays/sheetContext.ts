import { createContext, useContext } from 'react';

interface SheetHost {
  closeLabel: string;
  /** Counts a sheet as open until the returned function is called. */
  registerOpenSheet: () => () => void;
}

export const SheetContext = createContext<SheetHost | null>(null);

export function useSheetHost(): SheetHost {
  const host = useContext(SheetContext);
  if (host === null) throw new Error('Sheet requires a SheetProvider');
  return host;
}

export const IsSheetOpenContext = createContext(false);

export function useIsSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}
