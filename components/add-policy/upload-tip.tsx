import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import type { UploadTarget } from "@/libs/drafts/draft";

const TIPS: Record<UploadTarget["kind"], string> = {
  newPolicy: "Include your schedule. It has your dates, price and excess.",
  renewal: "Include your new schedule, and we'll show you what changed.",
  documents: "We'll read the whole policy again, and keep your corrections.",
};

export function UploadTip({ target }: { target: UploadTarget }): ReactElement {
  return <Banner message={TIPS[target.kind]} />;
}
