import type { Product } from "../../lexicon/categories/categories.types.ts";
import { getBenefitKey } from "../../lexicon/categories/match-categories.ts";
import type { DocumentKind, PolicyFacts } from "../fields/fields.types.ts";
import type { Clause } from "./clauses.types.ts";
import { cleanLabel } from "./labels.ts";

const PERSONAL_DOCUMENT_KINDS: DocumentKind[] = ["schedule", "renewal_notice", "amendment"];
const OPTIONAL_STATUS = /\s(?:optional|available|add-on)\b(?!\))/i;

export function getProduct(facts: PolicyFacts): Product {
  return facts.subtype ?? facts.fields.type?.value ?? "other";
}

/** Returns the documents that state the user's own choices and figures. */
export function findPersonalDocumentIds({ documents }: PolicyFacts): Set<string> {
  return new Set(
    documents
      .filter(({ kinds }) => kinds.some((kind) => PERSONAL_DOCUMENT_KINDS.includes(kind)))
      .map(({ documentId }) => documentId),
  );
}

/** Maps the key of each benefit that a schedule lists to whether the user has it. */
function readScheduledBenefits(clauses: Clause[], facts: PolicyFacts): Map<string, boolean> {
  const documentIds = findPersonalDocumentIds(facts);
  const benefits = new Map<string, boolean>();
  for (const { quote, form, label, role, roleSource, excludedTiers } of clauses) {
    const isScheduleRow =
      form === "table_row" &&
      roleSource === "table" &&
      excludedTiers.length === 0 &&
      documentIds.has(quote.documentId);
    if (!isScheduleRow || !label || OPTIONAL_STATUS.test(quote.text)) continue;
    const key = getBenefitKey(label, getProduct(facts));
    if (role === "cover" || role === "limit") benefits.set(key, true);
    else if (role === "exclusion" && !benefits.has(key)) benefits.set(key, false);
  }
  benefits.delete("");
  return benefits;
}

/** Settles `isOptional` and `isDeclined` for the benefits that a schedule shows as bought or not. */
export function applySchedule(clauses: Clause[], facts: PolicyFacts): Clause[] {
  const benefits = readScheduledBenefits(clauses, facts);
  if (benefits.size === 0) return clauses;
  const statusByName = new Map<string, boolean | undefined>();
  const findStatus = (name: string): boolean | undefined => {
    if (!statusByName.has(name)) {
      statusByName.set(name, benefits.get(getBenefitKey(cleanLabel(name), getProduct(facts))));
    }
    return statusByName.get(name);
  };
  return clauses.map((clause) => {
    const names = [clause.label ?? "", clause.subject ?? "", ...clause.headingPath.toReversed()];
    const isBought = names.map(findStatus).find((status) => status !== undefined);
    if (isBought === undefined) return clause;
    const isDeclined = !isBought && !(clause.form === "table_row" && clause.role === "exclusion");
    return { ...clause, isOptional: isDeclined, isDeclined };
  });
}
