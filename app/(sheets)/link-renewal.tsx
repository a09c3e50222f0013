import type { ReactElement } from "react";

import { LinkRenewalSheet } from "@/components/policy-edit/link-renewal-sheet";
import { PolicySheetRoute } from "@/components/policy-edit/policy-sheet-route";

export default function LinkRenewalScreen(): ReactElement {
  return <PolicySheetRoute title="Link renewal" Sheet={LinkRenewalSheet} />;
}
