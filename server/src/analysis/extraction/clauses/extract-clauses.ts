import type { Block, DocumentLayout } from "../../layout/layout.types.ts";
import { OPTIONAL_WORDING } from "../../lexicon/role-cues.ts";
import type { ContextRole, ContextSpan, Span } from "../../quote.types.ts";
import { findAmounts } from "../amounts.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { applySchedule } from "./apply-schedule.ts";
import type { Clause, Statement } from "./clauses.types.ts";
import { findDefinedTerm, findRunInLabel, readSubject } from "./labels.ts";
import { createScopeReader, type Scope } from "./outline.ts";
import { readProseStatements } from "./prose-statements.ts";
import { getListRole, type InheritedRole } from "./resolve-role.ts";
import { readTableStatements } from "./table-statements.ts";

/** A block with what stands above it. */
interface BlockContext {
  block: Block;
  scope: Scope;
  /** The clause that introduces the block, or whose sentence the block completes. */
  parent: Clause | null;
}

function toContextSpan(
  { documentId, page, startOffset, endOffset, text }: Span,
  role: ContextRole,
): ContextSpan {
  return { documentId, page, startOffset, endOffset, text, role };
}

function getInheritedRole({ block, scope, parent }: BlockContext): InheritedRole {
  if (parent && block.continuesIndex !== null) {
    return { role: parent.role, roleSource: parent.roleSource, isBinding: true };
  }
  const headingRole = scope.roleHeading?.role ?? null;
  const marker = block.kind === "list_item" ? block.marker : null;
  if (marker === "cross") return { role: "exclusion", roleSource: "marker", isBinding: true };
  if (parent && (parent.role !== "other" || headingRole)) {
    const role = getListRole(parent.role, parent.quote.text);
    const isStated = parent.roleSource !== "heading" || role !== parent.role;
    if (isStated) return { role, roleSource: "lead_in", isBinding: true };
  }
  if (marker === "tick" && (headingRole === null || headingRole === "cover")) {
    return { role: "cover", roleSource: "marker", isBinding: true };
  }
  if (findDefinedTerm(block.span.text)) {
    return { role: "definition", roleSource: "wording", isBinding: true };
  }
  const isBinding = headingRole !== null && !scope.isRoleIndirect;
  return { role: headingRole ?? "other", roleSource: "heading", isBinding };
}

function readStatements(context: BlockContext): Statement[] {
  const { block } = context;
  const inherited = getInheritedRole(context);
  if (block.kind === "table_row") return readTableStatements(block, inherited);
  if (block.continuesIndex !== null) {
    return readProseStatements(block.span, inherited, { form: "continuation", label: null });
  }
  const form = block.kind === "list_item" ? "list_item" : "paragraph";
  return readProseStatements(block.span, inherited, { form, label: findRunInLabel(block) });
}

function buildContext(statement: Statement, scope: Scope, parent: Clause | null): ContextSpan[] {
  const headings = [scope.subjectHeading, scope.roleHeading].flatMap((heading) =>
    heading ? [toContextSpan(heading.span, "heading")] : [],
  );
  headings.sort((left, right) => left.page - right.page || left.startOffset - right.startOffset);
  const leadIns = parent
    ? [
        ...parent.quote.context.filter(({ role }) => role === "lead_in"),
        toContextSpan(parent.quote, "lead_in"),
      ]
    : [];
  return [...headings, ...leadIns, ...statement.quote.context];
}

function buildClause(
  statement: Statement,
  scope: Scope,
  parent: Clause | null,
): Omit<Clause, "index" | "sectionIndex"> {
  const { quote, label, role, amounts } = statement;
  const parentSubject = parent && ((parent.label && readSubject(parent.label)) ?? parent.subject);
  const subject = statement.subject ?? parentSubject ?? scope.subjectHeading?.subject ?? null;
  return {
    tiers: [],
    excludedTiers: [],
    isDeclined: false,
    ...statement,
    quote: { ...quote, context: buildContext(statement, scope, parent) },
    headingPath: scope.headingPath,
    parentIndex: parent?.index ?? null,
    subject,
    role: scope.isIllustration ? "other" : role,
    amounts: scope.isIllustration
      ? amounts.map((amount) => ({ ...amount, meaning: "other" }))
      : amounts,
    isOptional:
      statement.isOptional === true ||
      scope.isOptional ||
      parent?.isOptional === true ||
      OPTIONAL_WORDING.test(quote.text),
    definedTerm:
      role === "definition"
        ? (findDefinedTerm(quote.text) ?? parent?.definedTerm ?? label ?? subject)
        : null,
  };
}

/** A heading is a statement too when it gives a figure: "Your deductible is $100". */
function isStatementBlock(block: Block): boolean {
  if (block.kind === "heading") return findAmounts(block.span.text).length > 0;
  return block.kind !== "boilerplate" && !(block.kind === "table_row" && block.isHeaderRow);
}

function appendDocumentClauses({ blocks }: DocumentLayout, clauses: Clause[]): void {
  const readScope = createScopeReader(blocks);
  const lastClauseByBlock = new Map<number | null, Clause>();
  let sectionHeading: Scope["sectionHeading"] | undefined;
  let sectionIndex = clauses.at(-1)?.sectionIndex ?? -1;
  for (const block of blocks.filter(isStatementBlock)) {
    const scope = readScope(block);
    if (scope.sectionHeading !== sectionHeading) sectionIndex += 1;
    sectionHeading = scope.sectionHeading;
    const parentBlockIndex =
      block.continuesIndex ?? (block.kind === "list_item" ? block.leadInIndex : null);
    const blockParent = lastClauseByBlock.get(parentBlockIndex) ?? null;
    for (const statement of readStatements({ block, scope, parent: blockParent })) {
      if (statement.quote.text === "") continue;
      const isContinuation = statement.form === "continuation";
      const parent = (isContinuation && lastClauseByBlock.get(block.index)) || blockParent;
      const clause = {
        index: clauses.length,
        sectionIndex,
        ...buildClause(statement, scope, parent),
      };
      if (isContinuation) parent?.quote.context.push(toContextSpan(clause.quote, "continuation"));
      clauses.push(clause);
      lastClauseByBlock.set(block.index, clause);
    }
  }
}

/** Splits a policy's documents into statements and gives each its role, context and amounts. */
export function extractClauses(layouts: DocumentLayout[], facts: PolicyFacts): Clause[] {
  const clauses: Clause[] = [];
  for (const layout of layouts) appendDocumentClauses(layout, clauses);
  return applySchedule(clauses, facts);
}
