import type { PropsWithChildren, ReactNode } from 'react';

export function SyncHost({ children }: PropsWithChildren): ReactNode {
  return children;
}
