import type { Token } from "../../lexicon/tokens.ts";
import type { ChangeSide } from "../comparison.types.ts";
import type { ProvisionPair } from "./align-provisions.ts";
import {
  composeCoverPhrase,
  createSide,
  describeProvision,
  type DetectedChange,
  getFieldName,
  classifyProvision,
} from "./detected-change.ts";
import {
  describeFigureChange,
  type FigurePair,
  findOneSidedCopayments,
  findOneSidedLimit,
  findReplacedFigures,
} from "./figure-changes.ts";
import type { Provision } from "./provisions.ts";
import {
  containsWording,
  countStem,
  findMissingWords,
  hasNewText,
  isComparable,
  isInSamePosition,
  type VersionIndex,
} from "./version-index.ts";
import { diffTokens, getRunRange, isContentWord } from "./wording.ts";

const MAX_EXCERPT_TOKEN_COUNT = 5;

interface VersionPair {
  previous: VersionIndex;
  current: VersionIndex;
}

/** Describes how a provision changed: in its status, else in its figures, else in its wording. */
export function findPairedChanges(pair: ProvisionPair, versions: VersionPair): DetectedChange[] {
  if (hasStatusChanged(pair, versions)) return [describeStatusChange(pair)];
  if (!hasTierChanged(pair, versions) && isOnlyReflowed(pair, versions)) return [];

  const changedFigures = [...findReplacedFigures(pair), ...findOneSidedCopayments(pair)];
  if (changedFigures.length > 0) {
    return changedFigures
      .filter((figures) => isPolicyTerm(pair, figures) && !isGeneralExcess(pair, figures, versions))
      .map((figures) => describeFigureChange(pair, figures));
  }
  if (!isReworded(pair, versions)) return [];
  const limit = findOneSidedLimit(pair);
  return [limit ? describeFigureChange(pair, limit) : describeRewording(pair)];
}

function hasStatusChanged(pair: ProvisionPair, versions: VersionPair): boolean {
  const { previous, current } = pair;
  if (!previous.status || !current.status || previous.status === current.status) return false;
  if (previous.status !== "covered" && current.status !== "covered") return false;
  const [cover, otherVersion] =
    previous.status === "covered" ? [previous, versions.current] : [current, versions.previous];
  if (cover.category && otherVersion.coveredCategoryIds.has(cover.category.id)) return false;
  return hasTierChanged(pair, versions) || doesTextExplainStatus(pair, versions);
}

/** The same text read with two statuses is a fault of extraction, and not a change. */
function doesTextExplainStatus(
  { previous, current }: ProvisionPair,
  versions: VersionPair,
): boolean {
  if (hasNewText(previous, versions.current) || hasNewText(current, versions.previous)) return true;
  // Whether cover is optional rests on distant headings, which a new layout easily detaches.
  if (previous.status === "optional" || current.status === "optional") return false;
  return !isInSamePosition(current, versions.current, versions.previous);
}

/** True for a tier table's row that the two versions read in different columns. */
function hasTierChanged(pair: ProvisionPair, { previous, current }: VersionPair): boolean {
  if (previous.selectedTier === null || current.selectedTier === null) return false;
  return (
    previous.selectedTier !== current.selectedTier &&
    pair.current.items.some(({ tiers }) => tiers.length > 0)
  );
}

/** True when both versions have both texts, and only the clause boundaries differ. */
function isOnlyReflowed({ previous, current }: ProvisionPair, versions: VersionPair): boolean {
  if (previous.wording === current.wording) return true;
  const isSameSentence =
    previous.template === current.template && previous.clause.subject === current.clause.subject;
  return (
    !isSameSentence &&
    containsWording(versions.current, previous.wording) &&
    containsWording(versions.previous, current.wording)
  );
}

/** False for prices, taxes and the other figures of a schedule that don't govern a claim. */
function isPolicyTerm({ current }: ProvisionPair, figures: FigurePair): boolean {
  if (figures.current?.meaning !== "other") return true;
  if (figures.current.unit === "money" && current.clause.form === "table_row") return false;
  return current.clause.role !== "other" && !current.isSummaryField;
}

/** A change in the general excess is a summary field's, however many sections repeat it. */
function isGeneralExcess(pair: ProvisionPair, figures: FigurePair, versions: VersionPair): boolean {
  const previousExcess = versions.previous.excessAmount;
  const currentExcess = versions.current.excessAmount;
  if (figures.current?.unit !== "money") return false;
  if (figures.current.meaning !== "excess" || previousExcess === currentExcess) return false;
  return (
    (pair.previous.isSummaryField && pair.current.isSummaryField) ||
    (figures.previous?.value === previousExcess && figures.current.value === currentExcess)
  );
}

function isReworded({ previous, current }: ProvisionPair, versions: VersionPair): boolean {
  if (!previous.item || !current.item || previous.isSummaryField) return false;
  if (joinLetters(previous) === joinLetters(current)) return false;
  if (!isComparable(versions.previous, previous) || !isComparable(versions.current, current)) {
    return false;
  }
  return (
    hasOwnWords(previous, versions.previous, current, versions.current) ||
    hasOwnWords(current, versions.current, previous, versions.previous)
  );
}

/** Drops spaces, because hyphenation joins and splits words. */
function joinLetters({ tokens }: Provision): string {
  return tokens.map(({ word }) => word).join("");
}

function hasOwnWords(
  provision: Provision,
  version: VersionIndex,
  other: Provision,
  otherVersion: VersionIndex,
): boolean {
  const ownWords = findMissingWords(otherVersion, provision).filter(
    ({ stem }) => provision.contentStems.has(stem) && !other.contentStems.has(stem),
  );
  if (!containsWording(version, other.wording)) return ownWords.length > 0;
  // Words around an intact text may have spilled in from a neighbour, which leaves their count equal.
  return ownWords.some(({ stem }) => countStem(version, stem) > countStem(otherVersion, stem));
}

function describeStatusChange({ previous, current }: ProvisionPair): DetectedChange {
  const { removed, added } = diffTokens(previous.tokens, current.tokens);
  const cover = current.status === "covered" ? current : previous;
  return {
    type: "cover",
    change: "changed",
    field: cover.title,
    difference: cover === current ? "now covered" : "no longer included",
    previous: createSide(previous, describeProvision(previous), removed.map(getRunRange)),
    current: createSide(current, describeProvision(current), added.map(getRunRange)),
    ...classifyProvision(cover),
    summaryPhrase: composeCoverPhrase(cover, cover === current ? "added" : "removed"),
  };
}

function describeRewording({ previous, current }: ProvisionPair): DetectedChange {
  const { removed, added } = diffTokens(previous.tokens, current.tokens);
  const edit = removed.length > 0 ? "words removed" : "words added";
  return {
    type: "wording",
    change: "changed",
    field: getFieldName(current),
    difference: removed.length > 0 && added.length > 0 ? "reworded" : edit,
    previous: createWordingSide(previous, removed),
    current: createWordingSide(current, added),
    ...classifyProvision(current),
    summaryPhrase: null,
  };
}

/** The value is an excerpt of the changed run with the most content words. */
function createWordingSide(provision: Provision, runs: Token[][]): ChangeSide {
  const [mainRun] = runs.toSorted(
    (first, second) => second.filter(isContentWord).length - first.filter(isContentWord).length,
  );
  if (!mainRun) return createSide(provision, "Not mentioned", []);
  const { startOffset, endOffset } = getRunRange(mainRun.slice(0, MAX_EXCERPT_TOKEN_COUNT));
  const excerpt = provision.clause.quote.text.slice(startOffset, endOffset);
  const ellipsis = mainRun.length > MAX_EXCERPT_TOKEN_COUNT ? "…" : "";
  return createSide(provision, `“${excerpt}${ellipsis}”`, runs.map(getRunRange));
}
