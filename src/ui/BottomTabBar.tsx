import type { BottomTabBarProps as NavigatorProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useTheme';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { MAX_SCREEN_WIDTH, RADII } from '@/theme';

import { FlatPressable } from './FlatPressable';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export type TabDefinition = { routeName: string; label: string; icon: IconGlyph };

const HORIZONTAL_PADDING = 14;
const INDICATOR_WIDTH = 52;

const TabContent = memo(function TabContent({
  tab,
  isSelected,
}: {
  tab: TabDefinition;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.icon}>
        <Icon
          glyph={tab.icon}
          color={isSelected ? 'onAccent' : 'tabBarInactiveTint'}
          size={21}
          strokeWidth={2}
        />
      </View>
      <Text variant="tabLabel" color={isSelected ? 'accent' : 'tabBarInactiveTint'}>
        {tab.label}
      </Text>
    </>
  );
});

/** `tabs` is in the order of the navigator's routes. */
export function BottomTabBar({
  tabs,
  state,
  navigation,
  insets,
}: NavigatorProps & { tabs: readonly TabDefinition[] }): ReactNode {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle();
  const rowWidth = Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH) - 2 * HORIZONTAL_PADDING;
  const tabWidth = rowWidth / tabs.length;
  const indicatorOffset = tabWidth * (state.index + 0.5) - INDICATOR_WIDTH / 2;

  function selectTab(tab: TabDefinition, tabIndex: number): void {
    // The focused tab's stack handles `tabPress` by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[tabIndex]?.key,
      canPreventDefault: true,
    });
    if (tabIndex !== state.index) navigation.navigate(tab.routeName);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 10) }]}>
      <View role="tablist" style={[styles.row, { width: rowWidth }]}>
        <Animated.View
          style={[
            styles.indicator,
            { transform: [{ translateX: indicatorOffset }] },
            transitionStyle,
          ]}
        />
        {tabs.map((tab, tabIndex) => {
          const isSelected = tabIndex === state.index;
          return (
            <FlatPressable
              key={tab.routeName}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => selectTab(tab, tabIndex)}
              style={styles.tab}
            >
              <TabContent tab={tab} isSelected={isSelected} />
            </FlatPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, sizes }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: 10,
    borderTopLeftRadius: RADII.result,
    borderTopRightRadius: RADII.result,
    backgroundColor: colors.tabBarBackground,
  },
  row: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    width: INDICATOR_WIDTH,
    height: sizes.minimumTouch - 12,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  icon: { height: sizes.minimumTouch - 12, justifyContent: 'center' },
}));
