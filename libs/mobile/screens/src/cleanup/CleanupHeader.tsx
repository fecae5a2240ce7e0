import {
  HeaderBar,
  LargeTitle,
  ProgressBar,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
} from '@snipstow/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export interface CleanupHeaderProps {
  progress?: { position: number; cardCount: number };
  undoButton?: ReactNode;
}

/** Where height is scarce, the title moves into the bar, which leaves more room for the card. */
export function CleanupHeader({ progress, undoButton }: CleanupHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isCompact = progress !== undefined && (isShortScreen || isLargeText);
  const title = t('common.tabs.cleanup');
  const position = progress && t('cleanup.position', progress);

  return (
    <>
      <HeaderBar title={isCompact ? `${title} · ${position}` : undefined} trailing={undoButton} />
      <View style={styles.header}>
        {!isCompact && (
          <View style={styles.titleRow}>
            <LargeTitle title={title} />
            <Text variant="label" color="secondaryText">
              {position}
            </Text>
          </View>
        )}
        {progress && (
          <ProgressBar
            fraction={progress.position / progress.cardCount}
            label={t('cleanup.progress')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
