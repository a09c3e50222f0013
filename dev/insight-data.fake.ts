import type { Alert, HighlightedSource, Insight, RenewalChange } from "@/api/generated";
import { findLastOccurrence } from "@/libs/text-segments";

import { createFakeSource, FAKE_USER } from "./policy-data.fake";

/** An open overlap between a phone policy and a contents policy. */
export function createFakeInsight(overrides: Partial<Insight> = {}): Insight {
  const [phoneId, contentsId] = [crypto.randomUUID(), crypto.randomUUID()];
  const phoneQuote = "If your phone is stolen we will replace it, up to £1,000.";
  const contentsQuote = "Mobile phones are covered against theft for up to £1,500 each.";
  return {
    id: crypto.randomUUID(),
    userId: FAKE_USER.id,
    kind: "overlap",
    policyIds: [phoneId, contentsId],
    title: "Two policies cover phone theft",
    body: "Both cover phone theft. Only Phone covers breakdown.",
    estSavingYearly: 81,
    currency: "GBP",
    state: "open",
    createdAt: new Date().toISOString(),
    sides: [
      {
        policyId: phoneId,
        policyName: "Phone",
        type: "other",
        subtype: "phone",
        headline: "Up to £1,000",
        caption: "Excess £50",
        uniqueCover: ["Phone breakdown"],
      },
      {
        policyId: contentsId,
        policyName: "Contents",
        type: "contents",
        subtype: null,
        headline: "Up to £1,500",
        caption: "Excess £250",
        uniqueCover: ["Fire", "Flood"],
      },
    ],
    evidence: [
      {
        title: "Phone theft",
        entries: [
          {
            policyId: phoneId,
            value: "Up to £1,000",
            source: createFakeSource({ quote: phoneQuote }),
          },
          {
            policyId: contentsId,
            value: "Up to £1,500",
            source: createFakeSource({ quote: contentsQuote }),
          },
        ],
      },
    ],
    calculation: ["Phone has the lower price: £108 a year.", "75% of £108 is about £81 a year."],
    notes: [],
    ...overrides,
  };
}

function createHighlightedSource(quote: string, highlightedText: string): HighlightedSource {
  return { ...createFakeSource({ quote }), highlights: findLastOccurrence(quote, highlightedText) };
}

/** An excess that rose from £75 to £100. */
export function createFakeChange(overrides: Partial<RenewalChange> = {}): RenewalChange {
  const [oldQuote, newQuote] = ["Excess: £75 for each claim", "Excess: £100 for each claim"];
  return {
    id: crypto.randomUUID(),
    change: "changed",
    field: "Excess",
    difference: "up £25",
    oldValue: "£75",
    newValue: "£100",
    oldQuote,
    newQuote,
    oldSource: createHighlightedSource(oldQuote, "£75"),
    newSource: createHighlightedSource(newQuote, "£100"),
    ...overrides,
  };
}

export function createFakeAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: crypto.randomUUID(),
    kind: "policy_ready",
    policyId: crypto.randomUUID(),
    insightId: null,
    title: "Annual travel is ready to read",
    body: "See what it covers and what it doesn't",
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
