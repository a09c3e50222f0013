import type { ReactElement } from "react";

import type { PlanLimit } from "@/api/generated";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { getCodeMessage } from "@/libs/errors";
import { navigateBack } from "@/libs/navigation";

import { PremiumOffer } from "./premium-offer";

export function PurchasesUnavailable({ limit }: { limit: PlanLimit | undefined }): ReactElement {
  return (
    <PremiumOffer
      limit={limit}
      footer={<Button label="Carry on for free" onPress={navigateBack} />}
    >
      <Banner
        tone="neutral"
        message={`${getCodeMessage("purchases_unavailable")} Everything in your free plan still works.`}
      />
    </PremiumOffer>
  );
}
