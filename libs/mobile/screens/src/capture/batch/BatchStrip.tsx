import type { BatchEntry } from '@snipstow/feature-capture';
import { radii, spacing, Touchable } from '@snipstow/ui';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EntryImage } from './EntryImage';
import { EntrySheet } from './EntrySheet';

const TILE_SIZE = 60;
const TILE_PITCH = TILE_SIZE + spacing.sm;

export const BATCH_STRIP_HEIGHT = TILE_SIZE + spacing.md;

export interface BatchStripProps {
  entries: readonly BatchEntry[];
}

/** The batch's results, scrolled to the newest. */
export function BatchStrip({ entries }: BatchStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<BatchEntry>>(null);
  const [sheet, setSheet] = useState<{ entry: BatchEntry; number: number; isOpen: boolean }>();

  return (
    <>
      <FlatList
        ref={listRef}
        data={entries}
        horizontal
        showsHorizontalScrollIndicator={false}
        windowSize={5}
        style={styles.strip}
        contentContainerStyle={styles.content}
        getItemLayout={(_data, index) => ({
          index,
          length: TILE_PITCH,
          offset: index * TILE_PITCH,
        })}
        onContentSizeChange={(width) => listRef.current?.scrollToOffset({ offset: width })}
        renderItem={({ item: entry, index }) => (
          <Touchable
            aria-label={t('capture.batch.entryWithStatus', {
              number: index + 1,
              status: t(`capture.batch.statuses.${entry.status}`),
            })}
            style={styles.tile}
            onPress={() => setSheet({ entry, number: index + 1, isOpen: true })}
          >
            <EntryImage entry={entry} size={TILE_SIZE} savedFill="outline" />
          </Touchable>
        )}
      />
      {sheet && (
        <EntrySheet
          {...sheet}
          entry={entries.find(({ id }) => id === sheet.entry.id) ?? sheet.entry}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, height: BATCH_STRIP_HEIGHT },
  content: { alignItems: 'flex-start', paddingLeft: spacing.md, paddingRight: spacing.xs },
  tile: { marginRight: spacing.sm, borderRadius: radii.control },
});
