import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Animated } from 'react-native';

import { CENTER_TAB_INDEX } from '@/constants/tabs';
import { spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import type { TabName } from '@/types/navigation';

import { TabButton } from './tab-button';

/** The home indicator leaves the top of the bottom inset free. */
const BOTTOM_INSET_OVERLAP = 5;

interface TabBarProps extends BottomTabBarProps {
  /** The names of `state.routes`, in the same order. */
  tabNames: TabName[];
}

export function TabBar({ tabNames, state, descriptors, navigation, insets }: TabBarProps) {
  const styles = useStyles();
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  const paddingBottom = Math.max(insets.bottom - BOTTOM_INSET_OVERLAP, spacing.sm);

  function selectTab(index: number): void {
    const { key, name, params } = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <Animated.View role="tablist" style={[styles.bar, { paddingBottom }, tabBarStyle]}>
      {tabNames.map((name, index) => {
        const { options } = descriptors[state.routes[index].key];
        return (
          <TabButton
            key={name}
            name={name}
            isSelected={index === state.index}
            isRaised={index === CENTER_TAB_INDEX}
            badge={options.tabBarBadge}
            accessibilityLabel={options.tabBarAccessibilityLabel}
            onPress={() => selectTab(index)}
          />
        );
      })}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
