import { formatList, lowerFirst } from "../../comparison/phrasing.ts";
import { formatMoney } from "../../format.ts";
import { appliesToTier } from "../../policy-rules.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { Draft, Source } from "./composition.types.ts";
import { createFactDraft, getFieldSources, isCorrected, markCorrection } from "./field-drafts.ts";
import { toSentence } from "./plain-language.ts";

const MAX_SENTENCE_COUNT = 3;
const MAX_LISTED_EXCESS_COUNT = 3;

/** Without a general excess, lists the specific ones, since any one of them alone would mislead. */
function draftSpecificExcesses({ index, profile, policyLabel }: Search): Draft | null {
  const items = index.extraction.items
    .filter(
      (item) =>
        item.kind === "excess" &&
        item.amountText !== null &&
        appliesToTier(item.tiers, profile.selectedTier),
    )
    .slice(0, MAX_LISTED_EXCESS_COUNT);
  const quoted =
    items.length > 0 ? items : index.clauses.filter(({ role }) => role === "excess").slice(0, 1);
  if (quoted.length === 0) return null;

  const sources = quoted.map(({ quote }): Source => ({ quote, role: "excess" }));
  const absence = `I found no general ${index.excessTerm} for ${policyLabel}, and it is usually on the schedule`;
  if (items.length === 0) return { ...createFactDraft([absence], sources), isDirect: false };
  const entries = items.map(({ amountText, title }) => `${amountText} (${lowerFirst(title)})`);
  return createFactDraft([absence, `these documents list ${formatList(entries)}`], sources);
}

export function draftExcess(search: Search): Draft | null {
  const { excessAmount, currency } = search.profile;
  if (excessAmount === null) return draftSpecificExcesses(search);
  const { excessParts, items } = search.index.extraction;
  const term = search.index.excessTerm;
  const amount = markCorrection(formatMoney(excessAmount, currency), "excessAmount", search);
  const parts = isCorrected("excessAmount", search) ? [] : excessParts;
  const sum = parts
    .map((part) => `${formatMoney(part.amount, currency)} ${part.kind}`)
    .join(" plus ");
  const hasOtherExcesses = items.some(
    (item) =>
      item.kind === "excess" &&
      item.amount !== excessAmount &&
      parts.every((part) => part.amount !== item.amount),
  );
  return createFactDraft(
    [
      `the ${term} on ${search.policyLabel} is ${amount}${sum && `: ${sum}`}`,
      "that's the part of a claim you pay yourself",
      ...(hasOtherExcesses ? [`some kinds of claim have a different ${term}`] : []),
    ],
    [
      ...getFieldSources("excessAmount", search),
      ...parts.map(({ quote }): Source => ({ quote, role: "excess" })),
    ],
  );
}

/** Adds the general excess to a cover answer that has room for it and states none of its own. */
export function appendGeneralExcess(draft: Draft, search: Search): Draft {
  const { excessAmount, currency } = search.profile;
  const { excessTerm } = search.index;
  const isStated = draft.sources.some(
    ({ role, quote }) => role === "excess" || quote.text.toLowerCase().includes(excessTerm),
  );
  // Services and liability often have no excess, so it is only mentioned for a loss.
  const isLoss = search.facets.some(({ kind }) => kind === "event" || kind === "object");
  if (
    !excessAmount ||
    isStated ||
    !isLoss ||
    draft.coverScope === null ||
    draft.sentences.length >= MAX_SENTENCE_COUNT
  )
    return draft;

  const amount = markCorrection(formatMoney(excessAmount, currency), "excessAmount", search);
  return {
    ...draft,
    sentences: draft.sentences.toSpliced(1, 0, toSentence(`you usually pay the first ${amount}`)),
    sources: [...draft.sources, ...getFieldSources("excessAmount", search)],
  };
}
