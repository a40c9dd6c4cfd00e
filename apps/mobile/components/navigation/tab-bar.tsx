import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { useGlide } from '@/components/ui/motion';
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

/** The options for a tab's `Tabs.Screen`. */
export function tabOptions(tab: keyof typeof ICONS): BottomTabNavigationOptions {
  return {
    title: t(`common.tabs.${tab}`),
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[tab]} size={24} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

/** The floating bar: `<Tabs tabBar={(props) => <TabBar {...props} />}>`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const scale = useGlide(useTabBar(({ compact }) => (compact ? COMPACT_SCALE : 1)));
  useEffect(() => expandTabBar(), [state.index]);
  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <Animated.View role="tablist" style={[styles.bar, { transform: [{ scale }] }]}>
        <BarSurface />
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          if (!tabBarIcon) return null;
          const focused = index === state.index;
          return (
            <Tappable
              key={route.key}
              role="tab"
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
              {tabBarIcon({ focused, color: '', size: 24 })}
              <Text
                preset="tag"
                color={focused ? 'accent' : 'muted'}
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
  focused: { backgroundColor: colors.accentTint },
  label: { fontSize: 11, lineHeight: 14 },
}));
