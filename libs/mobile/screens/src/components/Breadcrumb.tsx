import { getItemName } from '@snipstow/core';
import type { PathSegment } from '@snipstow/domain';
import { getVerticalHitSlop, Icon, radii, spacing, Text, Touchable } from '@snipstow/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const SEGMENT_HEIGHT = 30;

export interface BreadcrumbProps {
  path: readonly PathSegment[];
  /** Receives null for the top level. */
  onPress: (itemId: string | null) => void;
}

export function Breadcrumb({ path, onPress }: BreadcrumbProps): React.JSX.Element {
  const { t } = useTranslation();
  const segments = [
    { id: null, name: t('common.tabs.archive') },
    ...path.map((segment) => ({ id: segment.id, name: getItemName(t, segment) })),
  ];

  return (
    <View style={styles.breadcrumb}>
      {segments.map(({ id, name }, index) => (
        <View key={id ?? 'topLevel'} style={styles.segment}>
          <Touchable
            role="link"
            aria-label={t('items.goTo', { name })}
            hitSlop={getVerticalHitSlop(SEGMENT_HEIGHT)}
            style={styles.link}
            onPress={() => onPress(id)}
          >
            <Text variant="label" weight="semibold" color="link" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          {index < path.length && <Icon icon={ChevronRight} size={14} color="secondaryText" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  segment: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
  },
});
