import { formatList } from "../../comparison/phrasing.ts";
import { hasEnded } from "../../policy-rules.ts";
import type { IsoDate } from "../../policy.types.ts";
import { findBookletIds } from "../previous-booklet.ts";
import type { PolicyDraft } from "./composition.types.ts";
import { toSentence } from "./plain-language.ts";

function statesCover({ verdict, search }: PolicyDraft): boolean {
  return (
    verdict === "covered" ||
    verdict === "conditional" ||
    ["overview", "exclusions"].includes(search.question.intent)
  );
}

function lacksBooklet({ search: { index } }: PolicyDraft): boolean {
  return findBookletIds(index).length === 0 && index.previousDocumentIds.size === 0;
}

function citesPreviousBooklet({ sources, search }: PolicyDraft): boolean {
  return sources.some(({ quote }) => search.index.previousDocumentIds.has(quote.documentId));
}

/** Completes "… has" or "… have" with `predicate` for the policies that `appliesTo` selects. */
function describePolicies(
  drafts: PolicyDraft[],
  appliesTo: (draft: PolicyDraft) => boolean,
  predicate: string,
): string[] {
  const labels = drafts.filter(appliesTo).map(({ search }) => search.policyLabel);
  if (labels.length === 0) return [];
  const subject = drafts.length === 1 ? "this policy" : formatList(labels);
  return [toSentence(`${subject} ${labels.length === 1 ? "has" : "have"} ${predicate}`)];
}

/** Returns the sentences that say how far the documents behind an answer can be relied on. */
export function findCaveats(drafts: PolicyDraft[], today: IsoDate): string[] {
  const isSummaryOnly = drafts.some((draft) => statesCover(draft) && lacksBooklet(draft));
  return [
    ...describePolicies(drafts, ({ search }) => hasEnded(search.profile, today), "ended"),
    ...describePolicies(
      drafts,
      ({ search }) => (search.profile.startDate ?? today) > today,
      "not started yet",
    ),
    ...(drafts.some(citesPreviousBooklet)
      ? ["Your renewal has no booklet, so this uses the previous one, which may have changed."]
      : []),
    ...(isSummaryOnly ? ["The full booklet may have more exclusions."] : []),
  ];
}
