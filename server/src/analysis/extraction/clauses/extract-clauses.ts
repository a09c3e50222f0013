import type { Block, DocumentLayout } from "../../layout/layout.types.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { findAmounts } from "../amounts.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { applySchedule, getProduct } from "./apply-schedule.ts";
import { buildClause } from "./build-clause.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { type BlockContext, getInheritedRole } from "./inherited-role.ts";
import { findRunInLabel, readBareName } from "./labels.ts";
import { createScopeReader, type OutlineHeading } from "./outline.ts";
import { readProseStatements } from "./prose-statements.ts";
import { findSeparator, toContextSpan } from "./quote-context.ts";
import {
  markOptionalSections,
  resolveExclusionLists,
  resolveImpliedCover,
} from "./section-rules.ts";
import { findInlineRow, readTableStatements } from "./table-statements.ts";

function readStatements(context: BlockContext, product: Product): Statement[] {
  const { block, label } = context;
  const inherited = getInheritedRole(context);
  const canBeRow =
    block.kind === "paragraph" && block.continuesIndex === null && inherited.role !== "exclusion";
  const row = block.kind === "table_row" ? block : canBeRow && findInlineRow(block, product);
  if (row) return readTableStatements(row, inherited, product);
  const ownForm = block.kind === "list_item" ? "list_item" : "paragraph";
  const form = block.continuesIndex === null ? ownForm : "continuation";
  return readProseStatements(block.span, inherited, { form, label });
}

/** A paragraph right after a bare name, such as "4. Freezer contents.", explains that name. */
function findNamingClause(
  { form, label, quote }: Statement,
  previous: Clause | null,
): Clause | null {
  const isExplanation = form === "paragraph" && label === null && readBareName(quote.text) === null;
  const isName =
    previous &&
    (previous.form === "list_item" || previous.label !== null) &&
    previous.form !== "table_row" &&
    previous.role !== "other" &&
    readBareName(previous.quote.text) !== null;
  return isExplanation && isName && previous.parentIndex === null ? previous : null;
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
  product: Product,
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
    const opensScope = clauses.at(-1)?.headingPath !== scope.headingPath;
    const followsLimitRow =
      !opensScope && clauses.at(-1)?.form === "table_row" && clauses.at(-1)?.role === "limit";
    const blockClauses: Clause[] = [];
    for (const statement of readStatements(
      { block, scope, label, parent: leadIn, opensScope, followsLimitRow },
      product,
    )) {
      const isContinuation = statement.form === "continuation";
      const last = clauses.at(-1);
      const previous = last?.headingPath === scope.headingPath ? last : null;
      const name = findNamingClause(statement, previous);
      if (name) name.label ??= readBareName(name.quote.text);
      const parent = (isContinuation ? blockClauses.at(-1) : null) ?? name ?? leadIn;
      index += 1;
      const clause = {
        index,
        sectionIndex,
        separator: findSeparator(last?.quote, statement.quote, pages),
        ...buildClause(statement, { scope, parent, rowHeader, previous }),
      };
      if (isContinuation) parent?.quote.context.push(toContextSpan(clause.quote, "continuation"));
      if (clause.role === "cover" && previous === null) closeRoleHeading(scope);
      clauses.push(clause);
      blockClauses.push(clause);
    }
    clausesByBlock.set(block.index, blockClauses);
  }
  return clauses;
}

/** Splits a policy's documents into statements and gives each its role, context and amounts. */
export function extractClauses(layouts: DocumentLayout[], facts: PolicyFacts): Clause[] {
  const product = getProduct(facts);
  let clauses: Clause[] = [];
  for (const layout of layouts)
    clauses = clauses.concat(extractDocumentClauses(layout, clauses.at(-1), product));
  return applySchedule(
    markOptionalSections(resolveImpliedCover(resolveExclusionLists(clauses), product)),
    facts,
  );
}
