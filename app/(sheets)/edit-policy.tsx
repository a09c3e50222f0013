import type { ReactElement } from "react";

import { EditSheet } from "@/components/policy-edit/edit-sheet";
import { PolicySheetRoute } from "@/components/policy-edit/policy-sheet-route";

export default function EditPolicyScreen(): ReactElement {
  return <PolicySheetRoute title="Edit details" Sheet={EditSheet} />;
}
