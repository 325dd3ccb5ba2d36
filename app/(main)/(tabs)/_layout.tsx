import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { renderScreenLayout } from '@/components/app/ScreenRecordsProvider';
import { TabBar } from '@/components/app/TabBar';
import { TabBarPresenceContext } from '@/components/ui/TabBarPresenceContext';

export default function TabsLayout(): ReactElement {
  return (
    <TabBarPresenceContext value>
      <Tabs
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </TabBarPresenceContext>
  );
}
