import {
  composeCoverPhrase,
  createSide,
  describeProvision,
  type DetectedChange,
  getFieldName,
  classifyProvision,
} from "./detected-change.ts";
import type { Provision } from "./provisions.ts";
import {
  findMissingWords,
  isComparable,
  isRewritten,
  mayCover,
  type VersionIndex,
} from "./version-index.ts";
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
  const confirmed = [...provisions].filter(
    (provision) =>
      isReportable(provision) &&
      isComparable(version, provision) &&
      isMissingFrom(otherVersion, provision),
  );
  const benefits: Provision[] = [];
  const isReported = (provision: Provision): boolean =>
    benefits.some((benefit) => belongsTo(provision, benefit));
  for (const provision of confirmed) {
    if (!isReported(provision) && isWholeBenefit(provision, otherVersion)) benefits.push(provision);
  }
  const isRewrite = isRewritten(version, otherVersion);
  const terms = confirmed.filter(
    (provision) => !isReported(provision) && !(isRewrite && mayBeRestated(provision, otherVersion)),
  );
  return [
    ...benefits.map((benefit) => describeBenefit(change, benefit)),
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

function isWholeBenefit({ item, category }: Provision, otherVersion: VersionIndex): boolean {
  return item?.kind === "covered" && category !== undefined && !mayCover(otherVersion, category);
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

function describeBenefit(change: "added" | "removed", provision: Provision): DetectedChange {
  return {
    ...describeTerm(change, provision),
    type: "cover",
    field: provision.title,
    summaryPhrase: composeCoverPhrase(provision, change),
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
