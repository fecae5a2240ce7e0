import type { DraftSubject } from '@snipstow/feature-capture';
import { spacing, useIsShortScreen } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemImage } from '../../components/ItemImage';
import { ChoiceCard } from './ChoiceCard';

const SHORT_SCREEN_CARD_SIZE = 112;

export interface SubjectGridProps {
  subjects: readonly DraftSubject[];
  selectedSubjects: readonly DraftSubject[];
  onChange: (selectedSubjects: DraftSubject[]) => void;
}

export function SubjectGrid({
  subjects,
  selectedSubjects,
  onChange,
}: SubjectGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const columnCount = subjects.length > 4 ? 3 : 2;
  const columnWidth = Math.floor((width + spacing.md) / columnCount) - spacing.md;
  const cardSize = useIsShortScreen() ? Math.min(columnWidth, SHORT_SCREEN_CARD_SIZE) : columnWidth;

  function toggleSubject(toggledSubject: DraftSubject): void {
    onChange(
      subjects.filter((subject) =>
        subject === toggledSubject
          ? !selectedSubjects.includes(subject)
          : selectedSubjects.includes(subject),
      ),
    );
  }

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 &&
        subjects.map((subject, index) => (
          <ChoiceCard
            key={subject.thumbPath}
            role="checkbox"
            label={t('capture.review.subject', { number: index + 1 })}
            isSelected={selectedSubjects.includes(subject)}
            style={{ width: cardSize }}
            onPress={() => toggleSubject(subject)}
          >
            <ItemImage thumbPath={subject.thumbPath} size={cardSize - spacing.lg} />
          </ChoiceCard>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
