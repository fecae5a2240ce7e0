import { spacing } from '@snipstow/design-tokens';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';

export interface SectionHeaderProps {
  title: string;
}

export function SectionHeader({ title }: SectionHeaderProps): React.JSX.Element {
  return (
    <Text role="heading" variant="overline" color="secondaryText" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
