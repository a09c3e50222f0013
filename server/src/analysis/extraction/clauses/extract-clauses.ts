import type { Block, DocumentLayout } from "../../layout/layout.types.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { findSentenceRole, OPTIONAL_WORDING } from "../../lexicon/role-cues.ts";
import { TIER_NAME } from "../../lexicon/table-cues.ts";
import { findAmounts } from "../amounts.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { applySchedule, getProduct } from "./apply-schedule.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { type BlockContext, getInheritedRole } from "./inherited-role.ts";
import { findDefinedTerm, findRunInLabel, readSubject } from "./labels.ts";
import { createScopeReader, type OutlineHeading, type Scope } from "./outline.ts";
import { readProseStatements } from "./prose-statements.ts";
import { buildQuoteContext, findSeparator, toContextSpan } from "./quote-context.ts";
import { markOptionalSections, resolveImpliedCover } from "./section-rules.ts";
import { readTableStatements } from "./table-statements.ts";

interface ClauseSurroundings {
  scope: Scope;
  parent: Clause | null;
  /** The first cell of the table row that holds the clause, such as the peril beside an exclusion. */
  rowHeader: Clause | null;
  /** The clause before this one under the same headings. */
  previous: Clause | null;
}

function readStatements(context: BlockContext): Statement[] {
  const { block, label } = context;
  const inherited = getInheritedRole(context);
  if (block.kind === "table_row") return readTableStatements(block, inherited);
  const ownForm = block.kind === "list_item" ? "list_item" : "paragraph";
  const form = block.continuesIndex === null ? ownForm : "continuation";
  return readProseStatements(block.span, inherited, { form, label });
}

/** Returns the subject that `clause` sets for the clauses that depend on it. */
function getOwnSubject(clause: Clause | null): string | null {
  if (!clause) return null;
  return (
    (clause.label && clause.role !== "exclusion" && !TIER_NAME.test(clause.label)
      ? readSubject(clause.label)
      : null) ?? clause.subject
  );
}

function nameStatement(
  statement: Statement,
  surroundings: ClauseSurroundings,
): Pick<Clause, "label" | "subject"> {
  const { scope, parent, rowHeader, previous } = surroundings;
  const innerSubject = scope.innerSubjectHeading?.subject ?? null;
  // A heading under "Exclusions" names an exclusion, and any other names a benefit.
  const namesExclusion = scope.roleHeading?.role === "exclusion" && statement.role !== "cover";
  const isUnlabelledParagraph = statement.form === "paragraph" && statement.label === null;
  const followsLabel =
    isUnlabelledParagraph &&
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
      (isUnlabelledParagraph && previous?.form === "list_item" ? previous.subject : null) ??
      (namesExclusion ? null : innerSubject) ??
      scope.outerSubjectHeading?.subject ??
      null,
  };
}

function buildClause(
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

/** A heading is a statement too when it gives a figure or a promise: "Your deductible is $100". */
function isStatementBlock(block: Block): boolean {
  const { text } = block.span;
  if (block.kind === "heading") {
    return (
      findAmounts(text).length > 0 ||
      (countContentWords(text) > 1 && findSentenceRole(text) === "cover")
    );
  }
  return block.kind !== "boilerplate" && !(block.kind === "table_row" && block.isHeaderRow);
}

function extractDocumentClauses(
  { blocks, pages }: DocumentLayout,
  precedingClause: Clause | undefined,
): Clause[] {
  const { readScope, closeRoleHeading } = createScopeReader(blocks);
  const clausesByBlock = new Map<number | null, Clause[]>();
  const clauses: Clause[] = [];
  let sectionHeading: OutlineHeading | null | undefined;
  let sectionIndex = precedingClause?.sectionIndex ?? -1;
  let index = precedingClause?.index ?? -1;
  for (const block of blocks.filter(isStatementBlock)) {
    const scope = readScope(block);
    if (scope.sectionHeading !== sectionHeading) sectionIndex += 1;
    sectionHeading = scope.sectionHeading;
    const leadInIndex =
      block.continuesIndex ?? (block.kind === "list_item" ? block.leadInIndex : null);
    const leadIn = clausesByBlock.get(leadInIndex)?.at(-1) ?? null;
    const rowHeader = clausesByBlock.get(block.rowHeaderIndex)?.[0] ?? null;
    const label =
      block.continuesIndex === null && block.kind !== "table_row" ? findRunInLabel(block) : null;
    const blockClauses: Clause[] = [];
    for (const statement of readStatements({ block, scope, label, parent: leadIn })) {
      const isContinuation = statement.form === "continuation";
      const parent = (isContinuation ? blockClauses.at(-1) : null) ?? leadIn;
      const last = clauses.at(-1);
      const previous = last?.headingPath === scope.headingPath ? last : null;
      index += 1;
      const clause = {
        index,
        sectionIndex,
        separator: findSeparator(last?.quote, statement.quote, pages),
        ...buildClause(statement, { scope, parent, rowHeader, previous }),
      };
      if (isContinuation) parent?.quote.context.push(toContextSpan(clause.quote, "continuation"));
      if (clause.role === "cover" && !previous) closeRoleHeading(scope);
      clauses.push(clause);
      blockClauses.push(clause);
    }
    clausesByBlock.set(block.index, blockClauses);
  }
  return clauses;
}

/** Splits a policy's documents into statements and gives each its role, context and amounts. */
export function extractClauses(layouts: DocumentLayout[], facts: PolicyFacts): Clause[] {
  let clauses: Clause[] = [];
  for (const layout of layouts)
    clauses = clauses.concat(extractDocumentClauses(layout, clauses.at(-1)));
  return applySchedule(
    markOptionalSections(resolveImpliedCover(clauses, getProduct(facts))),
    facts,
  );
}
