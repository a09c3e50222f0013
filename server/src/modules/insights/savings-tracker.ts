import { tz } from "@date-fns/tz";
import { subMonths } from "date-fns";
import { formatUtcMonth } from "../../dates.ts";
import type { InsightRow } from "../../db/schema/insights.ts";
import type { SavingsTracker } from "./insights.schemas.ts";

const CHART_MONTH_COUNT = 6;

type TrackedInsight = Pick<InsightRow, "state" | "estSavingYearly" | "currency" | "createdAt">;

function listCurrencies(trackedInsights: TrackedInsight[]): string[] {
  return [...new Set(trackedInsights.flatMap((insight) => insight.currency ?? []))].sort();
}

function sumEstimates(trackedInsights: TrackedInsight[], currency: string): number {
  return trackedInsights
    .filter((insight) => insight.currency === currency)
    .reduce((total, insight) => total + (insight.estSavingYearly ?? 0), 0);
}

function listChartMonths(now: Date): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, monthsAgo) =>
    formatUtcMonth(subMonths(now, monthsAgo, { in: tz("UTC") })),
  ).reverse();
}

/** Totals the estimates per currency. Amounts in different currencies are never summed. */
export function buildSavingsTracker(trackedInsights: TrackedInsight[], now: Date): SavingsTracker {
  const actedInsights = trackedInsights.filter((insight) => insight.state === "acted");
  const foundInsights = trackedInsights.filter((insight) => insight.state !== "dismissed");
  return {
    totals: listCurrencies(actedInsights).map((currency) => ({
      currency,
      amount: sumEstimates(actedInsights, currency),
    })),
    found: listCurrencies(foundInsights).map((currency) => ({
      currency,
      amount: sumEstimates(foundInsights, currency),
      months: listChartMonths(now).map((month) => ({
        month,
        amount: sumEstimates(
          foundInsights.filter((insight) => formatUtcMonth(insight.createdAt) <= month),
          currency,
        ),
      })),
    })),
  };
}
