import type { ThumbnailStyle } from '@snipstow/core';
import type { DraftReview } from '@snipstow/feature-capture';
import { spacing, Text, useIsLargeText, useIsShortScreen } from '@snipstow/ui';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceCard } from './ChoiceCard';
import { ChoiceImage } from './ChoiceImage';

export type ReviewChoice = ThumbnailStyle | 'subjects';

interface ChoiceOption {
  choice: ReviewChoice;
  label: string;
  thumbPaths: string[];
}

const MAX_PREVIEWED_SUBJECT_COUNT = 4;

const IMAGE_SIZES = {
  regular: { tallScreen: 128, shortScreen: 72 },
  narrow: { tallScreen: 80, shortScreen: 56 },
  stacked: { tallScreen: 72, shortScreen: 56 },
};

function listOptions(t: TFunction, review: DraftReview | undefined): ChoiceOption[] {
  const cutoutThumbPath = review?.cutout.thumbPath;
  const options: ChoiceOption[] = [
    {
      choice: 'cutout',
      label: t('capture.styles.cutout'),
      thumbPaths: cutoutThumbPath ? [cutoutThumbPath] : [],
    },
    {
      choice: 'crop',
      label: t('capture.styles.crop'),
      thumbPaths: review ? [review.cropThumbPath] : [],
    },
  ];
  if (review && review.subjects.length > 0) {
    options.push({
      choice: 'subjects',
      label: t('capture.review.saveAsItems', { count: review.subjects.length }),
      thumbPaths: review.subjects
        .slice(0, MAX_PREVIEWED_SUBJECT_COUNT)
        .map(({ thumbPath }) => thumbPath),
    });
  }
  return options;
}

export interface ReviewChoicesProps {
  /** Undefined while the photo is processed. */
  review: DraftReview | undefined;
  selectedChoice: ReviewChoice | null;
  onSelect: (choice: ReviewChoice) => void;
}

export function ReviewChoices({
  review,
  selectedChoice,
  onSelect,
}: ReviewChoicesProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const options = listOptions(t, review);
  const sideBySideLayout = options.length > 2 ? 'narrow' : 'regular';
  const layout = isLargeText ? 'stacked' : sideBySideLayout;
  const size = IMAGE_SIZES[layout][isShortScreen ? 'shortScreen' : 'tallScreen'];

  return (
    <View role="radiogroup" style={isLargeText ? styles.column : styles.row}>
      {options.map(({ choice, label, thumbPaths }) => (
        <ChoiceCard
          key={choice}
          role="radio"
          label={label}
          isSelected={choice === selectedChoice}
          isDisabled={thumbPaths.length === 0}
          style={isLargeText ? styles.stackedCard : styles.card}
          onPress={() => onSelect(choice)}
        >
          <View style={layout === 'narrow' && styles.belowSelectionMark}>
            <ChoiceImage thumbPaths={review && thumbPaths} size={size} />
          </View>
          <Text
            variant="label"
            weight="semibold"
            isCentered={!isLargeText}
            style={isLargeText ? styles.stackedLabel : styles.label}
          >
            {label}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
  card: { flex: 1 },
  belowSelectionMark: { marginTop: spacing.lg },
  stackedCard: { flexDirection: 'row', gap: spacing.sm },
  label: { marginVertical: spacing.sm },
  stackedLabel: { flex: 1, marginRight: spacing.xl },
});
