import { COST_SHARE, LIMIT_WORD, namesExcess } from "../../lexicon/amount-cues.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { BASIS_LABEL, findCellStatus, INSURER_SHARE_COLUMN } from "../../lexicon/table-cues.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import { cleanLabel } from "../clauses/labels.ts";
import {
  describeCellAmount,
  hasUnnamedAlternative,
  TIER_DEPENDENT_DETAIL,
} from "./cell-details.ts";
import { getDescription } from "./description.ts";
import { formatDetail } from "./detail-line.ts";
import { formatName } from "./head-phrase.ts";
import { createItemDraft, type ItemDraft } from "./item-draft.ts";
import { createTitle, namesTier } from "./item-titles.ts";
import type { Passage } from "./passages.ts";

const BARE_STATUS = /^(?:yes|on|included|covered|insured|selected|optional)?\.?$/i;
const NO_DEDUCTIBLE = /^non.ded$/i;
const AMBIGUOUS_STATUS = /^(?:not available|no$)/i;
const WORD = /[a-z]{3}/;
const BARE_SHARE = /^(\d+%) co-?insurance$/i;
const NETWORK = /network/i;
const OVERALL_LIMIT = /^(?:total|overall) (?:annual|cover|benefit)/i;
const LIMIT_SUFFIX = / (?:sum insured|limit)$/i;

/** Describes a row without a limit: "Market value", or what the member pays under a health plan. */
function describeStatus({ cells, label }: Clause): string {
  const insurerShares = cells.filter(
    ({ header, text }) => INSURER_SHARE_COLUMN.test(header) && text.includes("%"),
  );
  if (insurerShares.length > 0)
    return insurerShares.map(({ header, text }) => `${header} ${text}`).join(". ");
  const [status = "", secondStatus] = cells
    .slice(1)
    .map(({ text }) => text)
    .filter((text) => findCellStatus(text) === "included");
  if (BARE_STATUS.test(status))
    return getDescription(cleanLabel(cells[0]?.text ?? ""), label ?? "");
  if (!COST_SHARE.test(status)) return status.replace(NO_DEDUCTIBLE, "No deductible");
  const hasNetworks = secondStatus && cells.some(({ header, text }) => NETWORK.test(header + text));
  if (!hasNetworks) return `You pay ${status}`;
  const [share, secondShare] = [status, secondStatus].map((text) => BARE_SHARE.exec(text)?.[1]);
  return share && secondShare
    ? `You pay ${share} in network, ${secondShare} outside`
    : `In network: ${status}. Out of network: ${secondStatus}`;
}

function describeRow(clause: Clause, scheduledTier: string | null): string {
  const limits = clause.amounts.filter(({ meaning, cell }) => meaning === "limit" && cell);
  const ownLimit = limits.find(
    ({ tiers }) => scheduledTier !== null && tiers.includes(scheduledTier),
  );
  const limit = ownLimit ?? limits.find(({ kind }) => kind !== "percentage") ?? limits[0];
  if (!limit || COST_SHARE.test(limit.cell?.text ?? ""))
    return formatDetail(describeStatus(clause));
  const dependsOnTier =
    hasUnnamedAlternative(clause, limit) ||
    limits.some(({ cell, tiers }) => tiers.length > 0 && cell?.text !== limit.cell?.text);
  return dependsOnTier && !ownLimit ? TIER_DEPENDENT_DETAIL : describeCellAmount(limit);
}

function buildCoveredRow(passage: Passage, scheduledTier: string | null): ItemDraft | null {
  const { role, label, headingRole } = passage.clause;
  // A declarations page shows bought cover by its deductible alone.
  const isDeclared =
    role === "excess" && headingRole !== "excess" && passage.documentKind === "schedule";
  const fullName = role === "cover" || role === "limit" || isDeclared ? formatName(label) : null;
  if (!fullName || namesExcess(fullName) || BASIS_LABEL.test(fullName)) return null;
  // "Buildings sum insured" shows cover for buildings, while "Single item limit" shows none.
  const title = createTitle(fullName.replace(LIMIT_SUFFIX, ""), "name", passage);
  const needsCategory =
    isDeclared || LIMIT_WORD.test(fullName) || countContentWords(fullName) === 0;
  if (
    (needsCategory && !title.isBroad) ||
    LIMIT_WORD.test(title.title) ||
    OVERALL_LIMIT.test(fullName)
  )
    return null;
  return createItemDraft(passage, title, {
    kind: "covered",
    detail: describeRow(passage.clause, scheduledTier),
  });
}

/** A booklet's row that says "Not available" beside other values compares options, and excludes nothing. */
function isUnexplainedAbsence({ clause, documentKind }: Passage): boolean {
  const values = clause.cells.slice(1).filter(({ text }) => text !== "");
  return (
    documentKind === "booklet" &&
    clause.excludedTiers.length === 0 &&
    values.length > 1 &&
    values.some(
      ({ text }) => findCellStatus(text) !== "not_included" || AMBIGUOUS_STATUS.test(text),
    )
  );
}

function buildExcludedRow(passage: Passage): ItemDraft | null {
  const { role, label, excludedTiers } = passage.clause;
  const name = role === "exclusion" || excludedTiers.length > 0 ? formatName(label) : null;
  if (!name || !WORD.test(name) || isUnexplainedAbsence(passage)) return null;
  return createItemDraft(passage, createTitle(name, "name", passage), {
    kind: "excluded",
    detail:
      excludedTiers.length > 0 ? "Not included at this cover level" : "Not included in this policy",
    tiers: excludedTiers,
    isOptional: false,
  });
}

/** Returns what a table shows as covered and as not covered. One row can be both, by cover level. */
export function buildRowItems(passages: Passage[], scheduledTier: string | null): ItemDraft[] {
  return passages
    .filter(({ clause }) => clause.form === "table_row" && clause.roleSource === "table")
    .filter((passage) => !namesTier(passage.clause.label ?? "", passage))
    .flatMap((passage) => [buildCoveredRow(passage, scheduledTier), buildExcludedRow(passage)])
    .filter((draft) => draft !== null);
}
