import { spacing, Text } from '@snipstow/ui';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

export interface StepHeadingProps {
  title: string;
  message: string;
}

/** Announces its title, because steps replace each other inside one open sheet. */
export function StepHeading({ title, message }: StepHeadingProps): React.JSX.Element {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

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
