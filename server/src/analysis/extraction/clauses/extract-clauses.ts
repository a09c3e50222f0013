import type { Block, DocumentLayout, PageText } from "../../layout/layout.types.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { findAmounts } from "../amounts.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { applySchedule, getProduct } from "./apply-schedule.ts";
import { buildClause, type Surroundings } from "./build-clause.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { restoreDisplacedHeadings } from "./displaced-headings.ts";
import { findNamingClause, findUnindentedLeadIn } from "./implicit-parents.ts";
import { resolveImpliedCover } from "./implied-cover.ts";
import { getInheritedRole } from "./inherited-role.ts";
import { findRunInLabel, readBareName } from "./labels.ts";
import { resolveListRoles } from "./list-roles.ts";
import { resolveNamedSections } from "./named-sections.ts";
import { markOptionalSections } from "./optional-sections.ts";
import { createScopeReader, type Scope } from "./outline.ts";
import { readProseStatements } from "./prose-statements.ts";
import { findSeparator, toContextSpan } from "./quote-context.ts";
import { findInlineRow, isDataRow, readTableStatements } from "./table-statements.ts";

const MAX_ANCESTOR_COUNT = 6;

function readStatements(block: Block, surroundings: Surroundings, product: Product): Statement[] {
  const label =
    block.continuesIndex === null && block.kind !== "table_row" ? findRunInLabel(block) : null;
  const inherited = getInheritedRole(block, label, surroundings);
  const canBeRow =
    block.kind === "paragraph" && block.continuesIndex === null && inherited.role !== "exclusion";
  const row = block.kind === "table_row" ? block : canBeRow && findInlineRow(block, product);
  if (row) return readTableStatements(row, inherited, product);
  const ownForm = block.kind === "list_item" || surroundings.parent ? "list_item" : "paragraph";
  const form = block.continuesIndex === null ? ownForm : "continuation";
  return readProseStatements(block.span, inherited, { form, label });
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
  return block.kind === "table_row" ? isDataRow(block) : block.kind !== "boilerplate";
}

function findPrevious(clauses: Clause[], { headingPath }: Scope): Clause | null {
  const last = clauses.at(-1);
  return last?.headingPath === headingPath ? last : null;
}

/** Each clause quotes all its ancestors, so a sentence that never ends would take quadratic space. */
function limitNesting(parent: Clause | null): Clause | null {
  const leadIns = parent?.quote.context.filter(({ role }) => role === "lead_in") ?? [];
  return leadIns.length < MAX_ANCESTOR_COUNT ? parent : null;
}

/** Appends a block's statements to `clauses`, and links each to the clause that it depends on. */
function appendStatements(
  clauses: Clause[],
  statements: Statement[],
  {
    pages,
    sectionIndex,
    ...surroundings
  }: Surroundings & { pages: PageText[]; sectionIndex: number },
): void {
  for (const [statementIndex, statement] of statements.entries()) {
    const previous = findPrevious(clauses, surroundings.scope);
    const name = findNamingClause(statement, previous);
    if (name) name.label ??= readBareName(name.quote.text);
    const isContinuation = statement.form === "continuation";
    const parent = limitNesting(
      isContinuation && statementIndex > 0 ? previous : (name ?? surroundings.parent),
    );
    if (isContinuation) parent?.quote.context.push(toContextSpan(statement.quote, "continuation"));
    clauses.push({
      index: clauses.length,
      sectionIndex,
      separator: findSeparator(clauses.at(-1)?.quote, statement.quote, pages),
      ...buildClause(statement, { ...surroundings, parent, previous }),
    });
  }
}

/** A heading that opens with a promise, or a glossary's next term, ends the exclusions above it. */
function endsExclusions(
  statement: Statement | undefined,
  { scope, previous }: Surroundings,
): boolean {
  if (scope.roleHeading?.role !== "exclusion") return false;
  return statement?.role === "cover"
    ? scope.isRoleIndirect && !previous
    : statement?.role === "definition" && scope.isInGlossary;
}

function appendDocument(clauses: Clause[], layout: DocumentLayout, product: Product): void {
  const { pages } = layout;
  const blocks = restoreDisplacedHeadings(layout.blocks);
  const { readScope, closeRoleHeading } = createScopeReader(blocks);
  const clausesByBlock = new Map<number | null, Clause[]>();
  let sectionHeading: Scope["sectionHeading"] | undefined;
  let sectionIndex = clauses.at(-1)?.sectionIndex ?? -1;
  for (const block of blocks.filter(isStatementBlock)) {
    const scope = readScope(block);
    if (scope.sectionHeading !== sectionHeading) sectionIndex += 1;
    sectionHeading = scope.sectionHeading;
    const leadInIndex = block.kind === "list_item" ? block.leadInIndex : null;
    const leadIn = clausesByBlock.get(block.continuesIndex ?? leadInIndex)?.at(-1) ?? null;
    const previous = findPrevious(clauses, scope);
    const surroundings: Surroundings = {
      scope,
      parent: (previous && findUnindentedLeadIn(block, leadIn, clauses)) ?? leadIn,
      rowHeader: clausesByBlock.get(block.rowHeaderIndex)?.[0] ?? null,
      previous,
    };
    const statements = readStatements(block, surroundings, product);
    const firstIndex = clauses.length;
    appendStatements(clauses, statements, { ...surroundings, pages, sectionIndex });
    clausesByBlock.set(block.index, clauses.slice(firstIndex));
    if (endsExclusions(statements[0], surroundings)) closeRoleHeading(scope);
  }
}

/** Splits a policy's documents into statements and gives each its role, context and amounts. */
export function extractClauses(layouts: DocumentLayout[], facts: PolicyFacts): Clause[] {
  const product = getProduct(facts);
  const clauses: Clause[] = [];
  for (const layout of layouts) appendDocument(clauses, layout, product);
  const inferredClauses = resolveNamedSections(resolveListRoles(clauses), product);
  const resolvedClauses = resolveImpliedCover(inferredClauses, product);
  return applySchedule(markOptionalSections(resolvedClauses, product), facts);
}
