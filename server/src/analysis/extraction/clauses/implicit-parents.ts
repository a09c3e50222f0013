import type { Block } from "../../layout/layout.types.ts";
import { startsInLowercase } from "../../layout/text-patterns.ts";
import { IMPRINT } from "../../lexicon/item-wording.ts";
import { LEAD_IN_END } from "../../lexicon/role-cues.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { readBareName } from "./labels.ts";

function opensExclusions(clause: Clause | undefined): clause is Clause {
  return (
    clause?.role === "exclusion" &&
    clause.roleSource === "wording" &&
    LEAD_IN_END.test(clause.quote.text)
  );
}

/**
 * Returns the "We will not pay for:" that `block` follows, when neither an indent nor a marker ties
 * the two together. `leadIn` is the clause that the layout gives as the block's lead-in.
 */
export function findUnindentedLeadIn(
  block: Block,
  leadIn: Clause | null,
  clauses: Clause[],
): Clause | null {
  const previous = clauses.at(-1);
  if (block.continuesIndex !== null || (block.kind !== "list_item" && block.kind !== "paragraph"))
    return null;
  if (!previous || (block.kind === "paragraph" && isFullSentence(block.span.text))) return null;
  const opener = clauses[previous.parentIndex ?? -1];
  const continuesList =
    opensExclusions(opener) &&
    opener.parentIndex === (leadIn?.index ?? null) &&
    startsInLowercase(block.span.text);
  if (continuesList) return opener;
  // A capitalised entry of the outer list, or a run-in heading, starts something new.
  const startsList =
    startsInLowercase(block.span.text) || (block.kind === "paragraph" && block.boldPrefix === null);
  return startsList && opensExclusions(previous) ? previous : null;
}

/** A paragraph right after a bare name, such as "4. Freezer contents.", explains that name. */
export function findNamingClause(
  { form, label, quote }: Statement,
  previous: Clause | null,
): Clause | null {
  if (form !== "paragraph" || label !== null || readBareName(quote.text) !== null) return null;
  if (previous?.parentIndex !== null || previous.role === "other") return null;
  if (IMPRINT.test(quote.text)) return null;
  const canBeName =
    previous.form === "list_item" || (previous.form === "paragraph" && previous.label !== null);
  return canBeName && readBareName(previous.quote.text) !== null ? previous : null;
}
