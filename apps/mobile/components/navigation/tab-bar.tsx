import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { useAnimatedTo } from '@/components/ui/motion';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { expandTabBar, useTabBar } from '@/stores/tab-bar';
import { makeStyles, radius, size, space } from '@/theme';
import { BarSurface } from './bar-surface';

const ICONS = {
  home: 'home',
  base: 'base',
  myHangs: 'calendar',
  settings: 'settings',
} as const satisfies Record<string, IconName>;

const COMPACT_SCALE = 0.86;

/** The options for a tab's `Tabs.Screen`. With `news`, its icon has a dot that is read as those words. */
export function tabOptions(tab: keyof typeof ICONS, news?: string): BottomTabNavigationOptions {
  return {
    title: t(`common.tabs.${tab}`),
    headerShown: false,
    tabBarBadge: news,
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[tab]} size={22} color={focused ? 'accentOnInk' : 'ink'} />
    ),
  };
}

/** The floating bar: `<Tabs tabBar={(props) => <TabBar {...props} />}>`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const scale = useAnimatedTo(useTabBar(({ compact }) => (compact ? COMPACT_SCALE : 1)));
  useEffect(() => expandTabBar(), [state.index]);
  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <Animated.View role="tablist" style={[styles.bar, { transform: [{ scale }] }]}>
        <BarSurface />
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          if (!tabBarIcon) return null;
          const focused = index === state.index;
          return (
            <Tappable
              key={route.key}
              role="tab"
              haptic="choice"
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : undefined}
              aria-selected={focused}
              style={[styles.tab, focused && styles.focused]}
              onPress={() => {
                const press = navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!focused && !press.defaultPrevented)
                  navigation.navigate(route.name, route.params);
              }}
            >
              <View>
                {tabBarIcon({ focused, color: '', size: 22 })}
                {Boolean(tabBarBadge) && <View style={[styles.dot, focused && styles.dotOnInk]} />}
              </View>
              <Text
                preset="smallLabel"
                color={focused ? 'onFill' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {title}
              </Text>
            </Tappable>
          );
        })}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    minHeight: size.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.floating,
    transformOrigin: 'bottom',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.round,
  },
  focused: { backgroundColor: colors.ink },
  dot: {
    position: 'absolute',
    top: -3,
    right: -6,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
  dotOnInk: { borderColor: colors.ink },
  label: { fontSize: 11, lineHeight: 14 },
}));
