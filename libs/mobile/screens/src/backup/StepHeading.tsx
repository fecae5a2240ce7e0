import { spacing, Text, useAnnouncement } from '@snipstow/ui';
import { StyleSheet, View } from 'react-native';

export interface StepHeadingProps {
  title: string;
  message: string;
}

/** Announces its title, because steps replace each other inside one open sheet. */
export function StepHeading({ title, message }: StepHeadingProps): React.JSX.Element {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="label" color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
