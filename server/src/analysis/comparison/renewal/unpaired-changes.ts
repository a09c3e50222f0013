import { findMentions, getItemCategories } from "../item-categories.ts";
import {
  composeCoverPhrase,
  createSide,
  describeProvision,
  type DetectedChange,
  getFieldName,
  classifyProvision,
} from "./detected-change.ts";
import { findMissingPageProvisions } from "./missing-pages.ts";
import type { Provision } from "./provisions.ts";
import { classifyRevision } from "./revision-kind.ts";
import { findMissingWords, isComparable, type VersionIndex } from "./version-index.ts";
import { isContentWord, toWording } from "./wording.ts";

/** With a smaller part of its content words missing from the other version, a provision only moved. */
const MIN_MISSING_WORD_SHARE = 0.25;

/** Describes the `provisions` of `version` whose wording `otherVersion` really lacks. */
export function findUnpairedChanges(
  change: "added" | "removed",
  provisions: Iterable<Provision>,
  version: VersionIndex,
  otherVersion: VersionIndex,
): DetectedChange[] {
  const missingPageProvisions = findMissingPageProvisions(version, otherVersion);
  const confirmed = [...provisions].filter(
    (provision) =>
      isReportable(provision) &&
      isComparable(version, provision) &&
      !missingPageProvisions.has(provision) &&
      isMissingFrom(otherVersion, provision),
  );
  const isRewrite = classifyRevision(version, otherVersion) === "rewritten";
  const benefits: Provision[] = [];
  const isReported = (provision: Provision): boolean =>
    benefits.some((benefit) => belongsTo(provision, benefit));
  for (const provision of confirmed) {
    if (!isReported(provision) && isWholeBenefit(provision, otherVersion, isRewrite))
      benefits.push(provision);
  }

  const terms = confirmed.filter(
    (provision) => !isReported(provision) && !(isRewrite && mayBeRestated(provision, otherVersion)),
  );
  return [
    ...benefits.map((benefit) => describeBenefit(change, benefit, isRewrite)),
    ...terms.map((term) => describeTerm(change, term)),
  ];
}

/** Optional cover that was not bought is no loss or gain. */
function isReportable({ item, isSummaryField }: Provision): boolean {
  return item !== undefined && !item.isOptional && !isSummaryField;
}

function isMissingFrom(version: VersionIndex, provision: Provision): boolean {
  const missingCount = findMissingWords(version, provision).length;
  return missingCount / provision.tokens.filter(isContentWord).length >= MIN_MISSING_WORD_SHARE;
}

/** True for cover whose category no item, heading or cover clause of `other` names. */
function isWholeBenefit(
  { item, category }: Provision,
  other: VersionIndex,
  isRewrite: boolean,
): boolean {
  if (item?.kind !== "covered" || !category) return false;
  const namesCategory = ({ clause, tokens }: Provision): boolean => {
    const matches = findMentions(category, tokens);
    // A word such as "loss" is weak evidence, but after a rewrite missing wording is weaker still.
    if (isRewrite) return clause.role !== "exclusion" && matches.length > 0;
    return (
      clause.role === "cover" && matches.some((match) => match.endIndex - match.startIndex > 1)
    );
  };
  const grantingItems = other.items.filter(({ kind }) => kind !== "excluded");
  return (
    !grantingItems.flatMap(getItemCategories).includes(category) &&
    findMentions(category, other.headingTokens).length === 0 &&
    !other.provisions.some(namesCategory)
  );
}

/** A benefit's own limits and exclusions come and go with it, and are not changes of their own. */
function belongsTo({ category, clause: { subject } }: Provision, benefit: Provision): boolean {
  if (category === benefit.category) return true;
  const benefitNames = [benefit.title, ...(benefit.category?.phrases ?? [])];
  return subject !== null && benefitNames.map(toWording).includes(toWording(subject));
}

/** After a rewrite, missing words prove little while the other version has the same subject. */
function mayBeRestated({ category, status, figures }: Provision, other: VersionIndex): boolean {
  if (!category) return false;
  const peers = other.provisions.filter(
    (peer) => peer.category === category && peer.status === status,
  );
  const peerValues = peers.flatMap((peer) => peer.figures.map(({ value }) => value));
  if (peers.length === 0) return status === "covered";
  return figures.every(({ value }) => peerValues.includes(value));
}

/** After a rewrite, a benefit's absence is too uncertain for the summary sentence. */
function describeBenefit(
  change: "added" | "removed",
  provision: Provision,
  isRewrite: boolean,
): DetectedChange {
  return {
    ...describeTerm(change, provision),
    type: "cover",
    field: provision.title,
    summaryPhrase: isRewrite ? null : composeCoverPhrase(provision, change),
  };
}

function describeTerm(change: "added" | "removed", provision: Provision): DetectedChange {
  const side = createSide(provision, describeProvision(provision), provision.figures);
  const isPartOfCover = provision.item?.kind === "covered" && provision.category !== undefined;
  return {
    type: "clause",
    change,
    field: isPartOfCover ? `${provision.title}: part of the cover` : getFieldName(provision),
    difference: null,
    previous: change === "removed" ? side : null,
    current: change === "added" ? side : null,
    ...classifyProvision(provision),
    summaryPhrase: null,
  };
}
