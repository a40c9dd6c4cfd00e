import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, tabOptions } from './tab-bar';

export function MemberTabs(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={tabOptions('home')} />
      <Tabs.Screen name="base" options={tabOptions('base')} />
      <Tabs.Screen name="my-hangs" options={tabOptions('myHangs')} />
      <Tabs.Screen name="settings" options={tabOptions('settings')} />
    </Tabs>
  );
}
