import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnreadMessages } from '@/hooks/hangs';
import { TabBar, tabOptions } from './tab-bar';

export function MemberTabs(): ReactNode {
  const { t } = useTranslation();
  const news = useHasUnreadMessages() ? t('common.unreadMessages') : undefined;
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={tabOptions('home')} />
      <Tabs.Screen name="base" options={tabOptions('base')} />
      <Tabs.Screen name="my-hangs" options={tabOptions('myHangs', news)} />
      <Tabs.Screen name="settings" options={tabOptions('settings')} />
    </Tabs>
  );
}
