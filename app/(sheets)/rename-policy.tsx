import type { ReactElement } from "react";

import { RenameSheet } from "@/components/policy-edit/rename-sheet";
import { PolicySheetRoute } from "@/components/policy-edit/policy-sheet-route";

export default function RenamePolicyScreen(): ReactElement {
  return <PolicySheetRoute title="Rename" Sheet={RenameSheet} />;
}
