import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useExternalTaps } from "@/hooks/use-external-taps";
import { CollectionsScreen } from "@/screens/collections/collections-screen";
import { HomeScreen } from "@/screens/home/home-screen";
import { ProgressScreen } from "@/screens/progress/progress-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";

import type { TabParams } from "./routes";
import { TabBar } from "./tab-bar";

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  useExternalTaps();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Collections" component={CollectionsScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
