import {
  composeCoverPhrase,
  createSide,
  describeProvision,
  type DetectedChange,
  getFieldName,
  classifyProvision,
} from "./detected-change.ts";
import type { Provision } from "./provisions.ts";
import { findMissingWords, isComparable, mayCover, type VersionIndex } from "./version-index.ts";
import { isContentWord } from "./wording.ts";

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
  const benefits = confirmed.filter((provision) => isWholeBenefit(provision, otherVersion));
  const otherSubjects = new Set(otherVersion.clauses.map(({ subject }) => subject));
  const terms = confirmed.filter(
    (term) => !benefits.some((benefit) => belongsTo(term, benefit, otherSubjects)),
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
function belongsTo(
  term: Provision,
  benefit: Provision,
  otherSubjects: Set<string | null>,
): boolean {
  if (term.category === benefit.category) return true;
  const { subject } = term.clause;
  const benefitNames = [benefit.clause.subject, benefit.clause.label];
  return subject !== null && !otherSubjects.has(subject) && benefitNames.includes(subject);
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
