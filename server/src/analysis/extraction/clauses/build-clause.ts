import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { OPTIONAL_WORDING } from "../../lexicon/role-cues.ts";
import { TIER_NAME } from "../../lexicon/table-cues.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { findDefinedTerm, isSectionHeading, readBareName, readSubject } from "./labels.ts";
import type { Scope } from "./outline.ts";
import { buildQuoteContext } from "./quote-context.ts";

interface ClauseSurroundings {
  scope: Scope;
  parent: Clause | null;
  /** The first cell of the table row that holds the clause, such as the peril beside an exclusion. */
  rowHeader: Clause | null;
  /** The clause before this one under the same headings. */
  previous: Clause | null;
}

/** Returns the subject that `clause` sets for the clauses that depend on it. */
function getOwnSubject(clause: Clause | null): string | null {
  if (!clause) return null;
  const bareName = clause.form === "list_item" ? readBareName(clause.quote.text) : null;
  const name = clause.label ? readSubject(clause.label) : bareName;
  return name && clause.role !== "exclusion" && !TIER_NAME.test(name) ? name : clause.subject;
}

function nameStatement(
  statement: Statement,
  surroundings: ClauseSurroundings,
): Pick<Clause, "label" | "subject"> {
  const { scope, parent, rowHeader, previous } = surroundings;
  const innerSubject = scope.innerSubjectHeading?.subject ?? null;
  // A heading under "Exclusions" names an exclusion, and any other names a benefit.
  const namesExclusion =
    scope.roleHeading?.role === "exclusion" &&
    statement.role !== "cover" &&
    !BENEFIT_NAME.test(innerSubject ?? "") &&
    !isSectionHeading(scope.innerSubjectHeading?.span.text ?? "");
  const isUnlabelledParagraph = statement.form === "paragraph" && statement.label === null;
  const followsLabel =
    isUnlabelledParagraph &&
    previous?.quote.context.at(-1)?.role !== "table_header" &&
    previous?.form !== "table_row" &&
    previous?.role !== "other" &&
    previous?.parentIndex === null;
  return {
    label:
      statement.label ??
      (namesExclusion && isUnlabelledParagraph && !previous ? innerSubject : null),
    subject:
      statement.subject ??
      (rowHeader && readSubject(rowHeader.label ?? rowHeader.quote.text)) ??
      getOwnSubject(parent ?? rowHeader ?? (followsLabel ? previous : null)) ??
      (isUnlabelledParagraph && previous && previous.parentIndex !== null
        ? previous.subject
        : null) ??
      (namesExclusion ? null : innerSubject) ??
      scope.outerSubjectHeading?.subject ??
      null,
  };
}

export function buildClause(
  statement: Statement,
  surroundings: ClauseSurroundings,
): Omit<Clause, "index" | "sectionIndex" | "separator"> {
  const { scope, parent, rowHeader } = surroundings;
  const { quote, role, amounts } = statement;
  const { label, subject } = nameStatement(statement, surroundings);
  const isWordedOptional = role !== "exclusion" && OPTIONAL_WORDING.test(quote.text);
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
    isOptional:
      statement.isOptional === true ||
      scope.isOptional ||
      parent?.isOptional === true ||
      isWordedOptional,
    isDeclined: false,
    definedTerm:
      role === "definition"
        ? (findDefinedTerm(quote.text) ??
          parent?.definedTerm ??
          label ??
          statement.subject ??
          findTermHeading(scope) ??
          subject)
        : null,
  };
}

function findTermHeading({ roleHeading, isRoleIndirect, headingPath }: Scope): string | null {
  return roleHeading?.role === "definition" && isRoleIndirect ? (headingPath.at(-1) ?? null) : null;
}
