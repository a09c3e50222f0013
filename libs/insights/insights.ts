import type { Insight } from "@/api/generated";
import { formatMoney } from "@/libs/format";

/** A renewal has its own screen, and every other kind has the side-by-side view. */
export function getInsightPath({ id, kind, policyIds }: Insight): string {
  return kind === "renewal_change" ? `/policies/${policyIds[0]}/changes` : `/insights/${id}`;
}

/** "About £81 a year", or null when there is no estimate or nothing to save. */
export function describeSaving({ estSavingYearly, currency }: Insight): string | null {
  return estSavingYearly ? `About ${formatMoney(estSavingYearly, currency)} a year` : null;
}
