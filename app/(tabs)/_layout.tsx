import { Tabs } from 'expo-router/js-tabs';

import { BottomTabs } from '@/components/shell/BottomTabs';

export default function TabsLayout() {
    return <Tabs tabBar={(props) => <BottomTabs {...props} />} screenOptions={{ headerShown: false }} />;
}
