import type { ComponentProps, ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { OfflineBanner } from "@/components/ui/offline-banner";
import type { Checkout, CheckoutOutcome } from "@/hooks/use-subscription";
import { getErrorMessage } from "@/libs/errors";

const NOTICES: Record<Exclude<CheckoutOutcome, "success">, ComponentProps<typeof Banner>> = {
  cancelled: { tone: "neutral", message: "Cancelled. You haven't been charged." },
  failed: {
    tone: "error",
    message: "The payment didn't go through, and you haven't been charged.",
  },
  pending: {
    tone: "warning",
    icon: "time",
    message: "Your purchase needs approval. Premium starts once it's approved.",
  },
  nothingToRestore: { tone: "neutral", message: "We found no subscription to restore." },
  unconfirmed: {
    tone: "warning",
    icon: "time",
    message: "Your purchase is safe. Premium starts when the app next connects.",
  },
};

/** Says why the last purchase or restore did not start Premium, or else that the user is offline. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactElement {
  const { error, data: outcome } = checkout;
  if (error) return <Banner tone="error" message={getErrorMessage(error)} />;
  if (outcome && outcome !== "success") return <Banner {...NOTICES[outcome]} />;
  return <OfflineBanner message="You're offline. Connect to subscribe." />;
}
