import type { ReactElement } from "react";

import { Badge, type BadgeProps } from "@/components/ui/badge";
import type { PolicyState } from "@/libs/policies/policy-state";

const STATE_BADGES: Record<PolicyState, BadgeProps> = {
  reading: { label: "Reading", tone: "accent" },
  failed: { label: "Needs attention", tone: "error" },
  upcoming: { label: "Upcoming", tone: "accent" },
  active: { label: "Active", tone: "success" },
  renewsSoon: { label: "Renews soon", tone: "warning" },
  ended: { label: "Ended", tone: "neutral" },
};

export function PolicyBadge({
  state,
  style,
}: { state: PolicyState } & Pick<BadgeProps, "style">): ReactElement {
  return <Badge {...STATE_BADGES[state]} style={style} />;
}
