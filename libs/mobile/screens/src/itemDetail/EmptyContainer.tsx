import type { LocatedItem } from '@snipstow/domain';
import { Icon, radii, spacing, Text, Touchable, useTheme } from '@snipstow/ui';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddChild } from './useAddChild';

export interface EmptyContainerProps {
  container: LocatedItem;
}

export function EmptyContainer({ container }: EmptyContainerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const addChild = useAddChild(container);

  return (
    <Touchable
      aria-label={t('items.detail.empty')}
      style={[styles.area, { borderColor: colors.strongDivider }]}
      onPress={addChild}
    >
      <Icon icon={PackageOpen} size={28} color="secondaryText" />
      <Text variant="label" color="secondaryText" isCentered>
        {t('items.detail.empty')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
});
