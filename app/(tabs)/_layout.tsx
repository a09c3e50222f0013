import type { ReactElement } from "react";

import type { TabDefinition } from "@/libs/services/controls";
import { useServices } from "@/libs/services/services-context";

const TABS: TabDefinition[] = [
  {
    routeName: "index",
    title: "Policies",
    systemImage: "checkmark.shield.fill",
    iconName: "shield-checkmark",
  },
  {
    routeName: "ask",
    title: "Ask",
    systemImage: "ellipsis.message.fill",
    iconName: "chatbubble-ellipses",
  },
  { routeName: "insights", title: "Insights", systemImage: "lightbulb.fill", iconName: "bulb" },
  { routeName: "settings", title: "Settings", systemImage: "gearshape.fill", iconName: "settings" },
];

export default function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices();
  return <TabNavigator tabs={TABS} />;
}
