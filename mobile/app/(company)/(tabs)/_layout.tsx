import { Tabs } from 'expo-router';

import { MainTabBar } from '@/components/navigation/main-tab-bar';

export default function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />} />;
}
