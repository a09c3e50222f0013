import type { ReactElement } from "react";

import { TabScreen } from "@/components/ui/screen";

export default function InsightsScreen(): ReactElement {
  return <TabScreen title="Insights">{null}</TabScreen>;
}
