import type { ReactElement } from "react";

import type { PolicySubtype, PolicyType } from "@/api/generated";
import { HUES } from "@/libs/theme";

import type { IconName } from "./icon";
import { IconCircle } from "./icon-circle";

const POLICY_ICONS: Record<PolicyType | PolicySubtype, { icon: IconName; hue: string }> = {
  home: { icon: "home", hue: HUES.indigo },
  contents: { icon: "bed", hue: HUES.indigo },
  car: { icon: "car", hue: HUES.pink },
  travel: { icon: "airplane", hue: HUES.teal },
  health: { icon: "medkit", hue: HUES.red },
  life: { icon: "heart", hue: HUES.green },
  liability: { icon: "umbrella", hue: HUES.purple },
  pet: { icon: "paw", hue: HUES.orange },
  other: { icon: "shield-checkmark", hue: HUES.slate },
  phone: { icon: "phone-portrait", hue: HUES.purple },
  gadget: { icon: "laptop", hue: HUES.purple },
  bicycle: { icon: "bicycle", hue: HUES.green },
  breakdown: { icon: "construct", hue: HUES.orange },
  legal_expenses: { icon: "briefcase", hue: HUES.slate },
  home_emergency: { icon: "water", hue: HUES.teal },
};

interface PolicyTypeIconProps {
  type: PolicyType;
  subtype: PolicySubtype | null;
  size?: number;
}

export function PolicyTypeIcon({ type, subtype, size }: PolicyTypeIconProps): ReactElement {
  return <IconCircle {...POLICY_ICONS[subtype ?? type]} size={size} />;
}
