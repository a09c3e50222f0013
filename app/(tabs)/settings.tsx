import type { ReactElement } from "react";

import { TabScreen } from "@/components/ui/screen";

export default function SettingsScreen(): ReactElement {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
