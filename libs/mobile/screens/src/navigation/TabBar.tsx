import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BAR_MAX_FONT_SCALE, Icon, radii, Text, Touchable, useTheme } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TABS } from './tabs';

export function TabBar({ state, navigation }: BottomTabBarProps): React.JSX.Element {
  function selectTab(index: number): void {
    const route = state.routes[index];
    if (route === undefined) return;
    // The stack of an active tab listens to this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={index === state.index}
          onPress={() => selectTab(index)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`common.tabs.${tab.labelKey}`);
  const color = isActive ? 'text' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      style={styles.tab}
      onPress={onPress}
    >
      <View
        collapsable={false}
        style={[styles.indicator, isActive && { backgroundColor: colors.accentFill }]}
      >
        <Icon icon={tab.icon} size={22} color={color} strokeWidth={isActive ? 2.4 : 2} />
      </View>
      <Text
        variant="small"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, borderRadius: radii.control },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radii.control,
  },
  label: { fontSize: 11 },
});
