import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { CLAUSE_BOUNDARY, PREPOSITION_BOUNDARY } from "../../lexicon/item-wording.ts";
import { OPTIONAL_WORDING } from "../../lexicon/role-cues.ts";
import { TIER_NAME } from "../../lexicon/table-cues.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { findDefinedTerm, isSectionHeading, readBareName, readSubject } from "./labels.ts";
import type { Scope } from "./outline.ts";
import { buildQuoteContext } from "./quote-context.ts";
import { splitSentenceTexts } from "./sentences.ts";

const INCLUDED_COLUMN = /\b(?:included|standard) (?:benefits|cover)/i;

/** What stands above and beside a statement. */
export interface Surroundings {
  scope: Scope;
  /** The clause that introduces the statement, or whose sentence the statement completes. */
  parent: Clause | null;
  /** The first cell of the table row that holds it, such as the peril beside an exclusion. */
  rowHeader: Clause | null;
  /** The clause before it under the same headings. */
  previous: Clause | null;
}

/** Returns the subject that `clause` sets for the clauses that depend on it. */
function getOwnSubject({ form, label, quote, role, subject }: Clause): string | null {
  const bareName = form === "list_item" ? readBareName(quote.text) : null;
  const name = label ? readSubject(label) : bareName;
  return name && role !== "exclusion" && !TIER_NAME.test(name) ? name : subject;
}

/** A paragraph without a label goes on with the subject of the running text before it. */
function findContinuedSubject({ form, label }: Statement, previous: Clause | null): string | null {
  if (form !== "paragraph" || label !== null || !previous) return null;
  if (previous.parentIndex !== null) return previous.subject;
  const isInTable =
    previous.form === "table_row" || previous.quote.context.at(-1)?.role === "table_header";
  return isInTable || previous.role === "other" ? null : getOwnSubject(previous);
}

/** A peril that is too long for a subject gives its opening words. */
function findRowSubject({ label, quote }: Clause): string | null {
  const [sentence = ""] = splitSentenceTexts(quote.text);
  const [mainPart = ""] = sentence.split(CLAUSE_BOUNDARY, 1);
  const [head = ""] = mainPart.split(PREPOSITION_BOUNDARY, 1);
  return readSubject(label ?? quote.text) ?? readSubject(mainPart) ?? readSubject(head);
}

function findNearbySubject(
  statement: Statement,
  { parent, rowHeader, previous }: Surroundings,
): string | null {
  const rowSubject = rowHeader && findRowSubject(rowHeader);
  const source = parent ?? rowHeader;
  return (
    statement.subject ??
    rowSubject ??
    (source ? getOwnSubject(source) : findContinuedSubject(statement, previous))
  );
}

/** A heading under "Exclusions" names an exclusion ("War"), unless it is a benefit's name. */
function findExclusionName(
  { role }: Statement,
  { roleHeading, innerSubjectHeading }: Scope,
): string | null {
  if (roleHeading?.role !== "exclusion" || role === "cover" || !innerSubjectHeading?.subject)
    return null;
  const { subject, span } = innerSubjectHeading;
  return BENEFIT_NAME.test(subject) || isSectionHeading(span.text) ? null : subject;
}

function nameStatement(
  statement: Statement,
  surroundings: Surroundings,
): Pick<Clause, "label" | "subject"> {
  const { scope, previous } = surroundings;
  const exclusionName = findExclusionName(statement, scope);
  const heading = (exclusionName ? null : scope.innerSubjectHeading) ?? scope.outerSubjectHeading;
  return {
    label: statement.label ?? (statement.form === "paragraph" && !previous ? exclusionName : null),
    subject: findNearbySubject(statement, surroundings) ?? heading?.subject ?? null,
  };
}

function findTerm({ quote, label }: Statement, { scope, parent }: Surroundings): string | null {
  const isUnderTerm = scope.roleHeading?.role === "definition" && scope.isRoleIndirect;
  return (
    findDefinedTerm(quote.text) ??
    parent?.definedTerm ??
    label ??
    (isUnderTerm ? scope.headingPath.at(-1) : null) ??
    null
  );
}

function isOptionalCover(
  { isOptional, role, quote, cells }: Statement,
  { scope, parent }: Surroundings,
): boolean {
  const isListedAsIncluded = INCLUDED_COLUMN.test(cells?.[0]?.header ?? "");
  if (isOptional || (scope.isOptional && !isListedAsIncluded) || parent?.isOptional) return true;
  return role !== "exclusion" && OPTIONAL_WORDING.test(quote.text);
}

export function buildClause(
  statement: Statement,
  surroundings: Surroundings,
): Omit<Clause, "index" | "sectionIndex" | "separator"> {
  const { scope, parent, rowHeader } = surroundings;
  const { quote, role, amounts } = statement;
  const { label, subject } = nameStatement(statement, surroundings);
  return {
    cells: [],
    tiers: [],
    excludedTiers: [],
    ...statement,
    label,
    subject,
    quote: {
      ...quote,
      context: [...buildQuoteContext(scope, rowHeader, parent), ...quote.context],
    },
    headingPath: scope.headingPath,
    headingRole: scope.roleHeading?.role ?? null,
    parentIndex: parent?.index ?? null,
    role: scope.isIllustration ? "other" : role,
    amounts: scope.isIllustration
      ? amounts.map((amount) => ({ ...amount, meaning: "other" }))
      : amounts,
    isOptional: isOptionalCover(statement, surroundings),
    isDeclined: false,
    definedTerm: role === "definition" ? (findTerm(statement, surroundings) ?? subject) : null,
  };
}
