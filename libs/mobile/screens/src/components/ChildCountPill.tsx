import { Pill } from '@snipstow/ui';
import Package from 'lucide-react-native/icons/package';

export interface ChildCountPillProps {
  childCount: number;
}

export function ChildCountPill({ childCount }: ChildCountPillProps): React.JSX.Element | null {
  return childCount === 0 ? null : <Pill icon={Package} label={String(childCount)} />;
}
