import { formatList, lowerFirst } from "../../comparison/phrasing.ts";
import type { CoverageItem } from "../../extraction/items/items.types.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { appliesToTier } from "../../policy-rules.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { Draft } from "./composition.types.ts";
import { createFactDraft } from "./field-drafts.ts";

const MAX_LISTED_ITEM_COUNT = 4;
const MAX_DEADLINE_COUNT = 2;

function selectItems(kind: "covered" | "excluded", { index, profile }: Search): CoverageItem[] {
  const items = index.extraction.items.filter(
    (item) =>
      item.kind === kind &&
      !item.isOptional &&
      !item.isPartial &&
      appliesToTier(item.tiers, profile.selectedTier) &&
      isNounPhrase(item.title),
  );
  return items
    .filter((item, itemIndex) => items.findIndex(({ title }) => title === item.title) === itemIndex)
    .slice(0, MAX_LISTED_ITEM_COUNT);
}

/** Titles such as "Fire, smoke and explosion" need semicolons between them. */
function listTitles(items: CoverageItem[]): string {
  const titles = items.map((item) => lowerFirst(item.title));
  const needsSemicolons =
    titles.length > 1 && titles.some((title) => title.includes(",") || title.includes(" and "));
  return needsSemicolons
    ? `${titles.slice(0, -1).join("; ")}; and ${titles.at(-1)}`
    : formatList(titles);
}

export function draftOverview(search: Search): Draft | null {
  const items = selectItems("covered", search);
  if (items.length === 0) return null;
  return createFactDraft(
    [
      `the cover in ${search.policyLabel} includes ${listTitles(items)}`,
      "limits and exclusions apply: open the policy to see them all",
    ],
    items.map(({ quote }) => ({ quote, role: "cover" })),
  );
}

export function draftExclusions(search: Search): Draft | null {
  const items = selectItems("excluded", search);
  if (items.length === 0) return null;
  return createFactDraft(
    [
      `the exclusions in ${search.policyLabel} include ${listTitles(items)}`,
      "open the policy to see the full list",
    ],
    items.map(({ quote }) => ({ quote, role: "exclusion" })),
  );
}

export function draftClaimSteps(search: Search): Draft | null {
  const { phoneNumbers, deadlines } = search.index.extraction.claimInstructions;
  const phone = phoneNumbers.find(({ label }) => label === "Claims");
  if (!phone || search.question.expectedFigure === "duration") return null;
  const listedDeadlines =
    search.question.expectedFigure === "phone" ? [] : deadlines.slice(0, MAX_DEADLINE_COUNT);
  return createFactDraft(
    [
      `to claim on ${search.policyLabel}, call ${phone.number}`,
      ...listedDeadlines.map(({ label, period }) => `${label} within ${period}`),
    ],
    [phone, ...listedDeadlines].map(({ quote }) => ({ quote, role: "claims" })),
  );
}
