import { Tabs } from "expo-router/js-tabs";
import CircleUser from "lucide-react-native/icons/circle-user";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import House from "lucide-react-native/icons/house";
import Tag from "lucide-react-native/icons/tag";
import Wallet from "lucide-react-native/icons/wallet";

import { TabBar } from "@/components/tab-bar";

const TABS = [
  { name: "index", label: "Home", icon: House },
  { name: "quotes", label: "Quotes", icon: Tag },
  { name: "jobs", label: "Jobs", icon: ClipboardList },
  { name: "earnings", label: "Earnings", icon: Wallet },
  { name: "account", label: "Account", icon: CircleUser },
];

function renderTabBar({ state, navigateToTab }) {
  return (
    <TabBar
      tabs={TABS}
      current={state.routes[state.index].name}
      onChoose={(name) => navigateToTab(state.routes.find((route) => route.name === name).key)}
    />
  );
}

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
