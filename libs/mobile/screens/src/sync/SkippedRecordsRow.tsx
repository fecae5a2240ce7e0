import { getItemName } from '@snipstow/core';
import { useSyncCommandMutation, useSyncState } from '@snipstow/feature-sync';
import { Button, ListGroup, ListRow, Sheet, SheetContent, Text } from '@snipstow/ui';
import FileX from 'lucide-react-native/icons/file-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProviderName } from './useProviderName';

const ICONS_BY_REASON = { malformed: FileX, missingImage: ImageOff };

/** Opens the report of pulled records that were not applied. */
export function SkippedRecordsRow(): React.JSX.Element {
  const { t } = useTranslation();
  const provider = useProviderName();
  const { skippedCount, skippedRecords } = useSyncState();
  const { mutate: runCommand } = useSyncCommandMutation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('sync.skipped.title', { count: skippedCount });
  const unlistedCount = skippedCount - skippedRecords.length;

  function dismissReport(): void {
    setIsOpen(false);
    runCommand('dismissMalformedRecords');
  }

  return (
    <>
      <ListRow
        icon={TriangleAlert}
        iconTone="warning"
        title={title}
        subtitle={t('sync.skipped.hint')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetContent title={title}>
          <Text variant="label">{t('sync.skipped.message')}</Text>
          <ListGroup>
            {skippedRecords.map(({ key, name, reason }) => (
              <ListRow
                key={key}
                icon={ICONS_BY_REASON[reason]}
                title={name === null ? t('sync.skipped.unknownItem') : getItemName(t, { name })}
                subtitle={t(`sync.skipped.reasons.${reason}`, { provider })}
              />
            ))}
          </ListGroup>
          {unlistedCount > 0 && (
            <Text variant="label" color="secondaryText">
              {t('sync.skipped.more', { count: unlistedCount })}
            </Text>
          )}
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          {skippedRecords.some(({ reason }) => reason === 'malformed') && (
            <Button label={t('sync.skipped.dismiss')} variant="secondary" onPress={dismissReport} />
          )}
        </SheetContent>
      </Sheet>
    </>
  );
}
