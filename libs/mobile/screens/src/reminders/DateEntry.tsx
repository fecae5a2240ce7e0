import { getErrorMessage, getItemName } from '@snipstow/core';
import { useDateEntry, type DateEntryStep } from '@snipstow/feature-reminders';
import { Banner, Button, Illustration, SheetContent, Skeleton, Text } from '@snipstow/ui';
import type { TFunction } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { ExpiryDatePicker } from '../expiry/ExpiryDatePicker';
import { formatDate } from '../format/dates';
import { DateEntryHeader } from './DateEntryHeader';

export interface DateEntryProps {
  containerId: string | null;
  onClose: () => void;
}

function describeStep(t: TFunction, { item, expiryDate }: DateEntryStep): string {
  const name = getItemName(t, item);
  return expiryDate === null
    ? t('reminders.entry.skipped', { name })
    : t('reminders.entry.saved', { name, date: formatDate(expiryDate) });
}

/** Steps through a container's items that have no date, and saves each date as it is picked. */
export function DateEntry({ containerId, onClose }: DateEntryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { nextItemQuery, lastStep, saveError, submitStep, undoLastStep } =
    useDateEntry(containerId);

  return (
    <SheetContent>
      {/* The sheet grows upward, so banners at its top leave the picker under the finger. */}
      {saveError !== null && <Banner tone="danger" message={getErrorMessage(t, saveError)} />}
      {lastStep !== undefined && (
        <Banner
          tone="neutral"
          icon={lastStep.expiryDate === null ? SkipForward : CalendarCheck}
          message={describeStep(t, lastStep)}
          action={{ label: t('common.undo'), onPress: undoLastStep }}
        />
      )}
      <QueryBoundary query={nextItemQuery} skeleton={<Skeleton style={styles.skeleton} />}>
        {(next) =>
          next === null ? (
            <>
              <Illustration icon={CalendarCheck} tone="success" />
              <Text role="heading" variant="heading" isCentered>
                {t('reminders.entry.finished')}
              </Text>
              <Button label={t('common.done')} onPress={onClose} />
            </>
          ) : (
            <>
              <DateEntryHeader
                {...next}
                onSkip={() => submitStep({ item: next.item, expiryDate: null })}
              />
              <ExpiryDatePicker
                key={next.item.id}
                initialDate={null}
                onSelect={(expiryDate) => submitStep({ item: next.item, expiryDate })}
              />
            </>
          )
        }
      </QueryBoundary>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 480 },
});
