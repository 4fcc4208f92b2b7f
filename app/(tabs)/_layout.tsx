import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { BrandHeader } from '@/components/shell/BrandHeader';
import { DataNotices } from '@/components/shell/DataNotices';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <>
      <BrandHeader />
      <DataNotices alwaysDated />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </>
  );
}
