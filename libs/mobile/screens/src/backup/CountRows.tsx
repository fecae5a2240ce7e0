import type { RestoreCounts } from '@snipstow/feature-backup';
import { ListRow } from '@snipstow/ui';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

const ROWS = [
  { countName: 'addedCount', icon: Plus },
  { countName: 'updatedCount', icon: RefreshCw },
  { countName: 'recoveredCount', icon: Undo2 },
  { countName: 'unchangedCount', icon: Check },
] as const;

export interface CountRowsProps {
  counts: RestoreCounts;
}

/** One row for each count above zero. */
export function CountRows({ counts }: CountRowsProps): React.JSX.Element[] {
  const { t } = useTranslation();

  return ROWS.filter(({ countName }) => counts[countName] > 0).map(({ countName, icon }) => (
    <ListRow
      key={countName}
      icon={icon}
      title={t(`backup.counts.${countName}`)}
      value={t('backup.counts.value', { count: counts[countName] })}
    />
  ));
}
