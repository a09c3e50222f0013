import { http, HttpResponse } from "msw";

import type { Insight } from "@/api/generated";

import { fakeApi } from "./fake-api";

function sumByCurrency(insights: Insight[]) {
  return [...new Set(insights.flatMap(({ currency }) => currency ?? []))].map((currency) => ({
    currency,
    amount: insights
      .filter((insight) => insight.currency === currency)
      .reduce((total, { estSavingYearly }) => total + estSavingYearly, 0),
  }));
}

function buildTracker(insights: Insight[]) {
  return {
    totals: sumByCurrency(insights.filter(({ state }) => state === "acted")),
    found: sumByCurrency(insights.filter(({ state }) => state !== "dismissed")).map((total) => ({
      ...total,
      months: [
        { month: "2026-12", amount: 0 },
        { month: "2027-01", amount: total.amount },
      ],
    })),
  };
}

/** Serves `insights`, and applies changes of state to that array. */
export function serveInsights(insights: Insight[], { isPremium = true } = {}) {
  fakeApi.use(
    http.get("*/insights", () =>
      HttpResponse.json({ insights, savingsTracker: isPremium ? buildTracker(insights) : null }),
    ),
    http.patch("*/insights/:id", async ({ params, request }) => {
      const insight = insights.find(({ id }) => id === params.id);
      return HttpResponse.json(Object.assign(insight, await request.json()));
    }),
  );
}
