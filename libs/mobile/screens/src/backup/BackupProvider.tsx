import type { PropsWithChildren, ReactNode } from 'react';

export function BackupProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
