import { getItemName } from '@snipstow/core';
import { toLocalDate } from '@snipstow/domain';
import type { BackupFlow, RestorePreview } from '@snipstow/feature-backup';
import { useFileCleanupQuery } from '@snipstow/feature-items';
import { Banner, Button, ListGroup, SwitchRow, Text } from '@snipstow/ui';
import type { TFunction } from 'i18next';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../format/dates';
import { CountRows } from './CountRows';
import { StepHeading } from './StepHeading';
import { ThumbnailRow } from './ThumbnailRow';

export interface PreviewStepProps {
  flow: BackupFlow;
  preview: RestorePreview;
}

function describeContents(t: TFunction, preview: RestorePreview): string {
  return t('backup.preview.summary', {
    items: t('items.count', { count: preview.itemCount }),
    photos: t('backup.preview.photoCount', { count: preview.photoCount }),
    tags: t('backup.preview.tagCount', { count: preview.tagCount }),
  });
}

function describeDeletedItems(t: TFunction, preview: RestorePreview): string {
  const names = preview.sampleDeletedItems.map((item) => getItemName(t, item)).join(', ');
  const count = preview.recoveredCount - preview.sampleDeletedItems.length;
  return count === 0 ? names : t('backup.preview.moreNames', { names, count });
}

export function PreviewStep({ flow, preview }: PreviewStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const { hasDifferentSettings, missingImageCount } = preview;
  // A restore reuses existing image files, which the launch cleanup could still delete.
  const isFileCleanupDone = useFileCleanupQuery().isFetched;
  const [recoversDeletedItems, setRecoversDeletedItems] = useState(preview.isArchiveEmpty);
  const [restoresSettings, setRestoresSettings] = useState(
    hasDifferentSettings && preview.isArchiveEmpty,
  );

  return (
    <>
      <ThumbnailRow thumbPaths={preview.sampleThumbPaths} />
      <StepHeading
        title={t('backup.preview.title', { date: formatDate(toLocalDate(preview.exportedAt)) })}
        message={describeContents(t, preview)}
      />
      {(preview.itemCount > 0 || hasDifferentSettings) && (
        <ListGroup>
          <CountRows counts={{ ...preview, recoveredCount: 0 }} />
          {preview.recoveredCount > 0 && (
            <SwitchRow
              icon={Undo2}
              title={t('backup.preview.recover')}
              subtitle={describeDeletedItems(t, preview)}
              isOn={recoversDeletedItems}
              onChange={setRecoversDeletedItems}
            />
          )}
          {hasDifferentSettings && (
            <SwitchRow
              icon={Settings}
              title={t('backup.preview.settings')}
              subtitle={t('backup.preview.settingsHint')}
              isOn={restoresSettings}
              onChange={setRestoresSettings}
            />
          )}
        </ListGroup>
      )}
      {missingImageCount > 0 && (
        <Banner message={t('backup.preview.missingImages', { count: missingImageCount })} />
      )}
      {!preview.isArchiveEmpty && (
        <Text variant="caption" color="secondaryText" isCentered>
          {t('backup.preview.mergeHint')}
        </Text>
      )}
      <Button
        label={t('backup.preview.confirm')}
        isLoading={!isFileCleanupDone}
        onPress={() => flow.confirmRestore({ recoversDeletedItems, restoresSettings })}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={flow.closeStep} />
    </>
  );
}
