import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppPressable, AppText, useHasSideRail } from '../shared';
import { COMPACT_MAX_FONT_SCALE, SPACING, TAB_BAR_HEIGHT } from '../theme';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const hasSideRail = useHasSideRail();
  const layoutStyle = hasSideRail
    ? [
        styles.rail,
        { paddingLeft: insets.left, paddingTop: insets.top + SPACING.md },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];

  function handleTabPress(route: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        layoutStyle,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'onSurfaceVariant';
        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            accessibilityLabel={options?.title}
            onPress={() => handleTabPress(route)}
            style={[styles.tab, hasSideRail ? styles.railTab : styles.barTab]}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isFocused
                    ? colors.primaryContainer
                    : colors.surface,
                },
              ]}
            >
              {options?.tabBarIcon?.({
                focused: isFocused,
                color: colors[color],
                size: 22,
              })}
            </View>
            <AppText
              variant={isFocused ? 'labelStrong' : 'label'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {options?.title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  rail: { borderRightWidth: 1 },
  tab: {
    alignItems: 'center',
    gap: 2,
    height: TAB_BAR_HEIGHT,
    justifyContent: 'center',
  },
  barTab: { flex: 1 },
  railTab: { flexShrink: 1, width: 80 },
  indicator: {
    alignItems: 'center',
    borderRadius: 15,
    height: 30,
    justifyContent: 'center',
    width: 56,
  },
});
