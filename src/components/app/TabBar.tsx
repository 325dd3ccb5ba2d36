import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { columnLayout } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { runWhenIdle } from './runWhenIdle';

const TABS: { routeName: string; title: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', title: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: 'challenges', title: 'Challenges', icon: 'flag-outline', selectedIcon: 'flag' },
  {
    routeName: 'progress',
    title: 'Progress',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  { routeName: 'settings', title: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

/** Mounts the other tabs while the app is idle, so that a first opening only has to show one. */
function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const otherRouteNames = TABS.slice(1).map((tab) => tab.routeName);
    return runWhenIdle(otherRouteNames.map((name) => () => navigation.preload(name)));
  }, [navigation]);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  usePreloadedTabs(navigation);
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[columnLayout, styles.tabs]}>
        {TABS.map(({ routeName, title, icon, selectedIcon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={isSelected ? selectedIcon : icon} color={color} />
              </View>
              <Text variant="micro" color={color} maxFontSizeMultiplier={1.1}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.tabBar },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.selected },
}));
