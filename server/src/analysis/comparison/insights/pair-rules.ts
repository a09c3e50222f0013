import { formatISO, parseISO, subYears } from "date-fns";
import type { InsuredSubject } from "../../extraction/fields/fields.types.ts";
import type {
  CoverageCategory,
  CoverageSubject,
  Product,
} from "../../lexicon/categories/categories.types.ts";
import type { IsoDate } from "../../policy.types.ts";
import type { IndexedPolicy } from "./cover-index.ts";

type SubjectKind = InsuredSubject["kind"];

/** What tells two policies of a product apart. */
const IDENTIFYING_KINDS: Record<Product, SubjectKind[]> = {
  home: ["address"],
  contents: ["address"],
  home_emergency: ["address"],
  car: ["vehicle"],
  breakdown: ["vehicle"],
  pet: ["pet"],
  phone: ["device", "person"],
  gadget: ["device", "person"],
  bicycle: ["person"],
  travel: ["person"],
  health: ["person"],
  life: ["person"],
  liability: ["person"],
  legal_expenses: ["person"],
  other: [],
};

/** Cover for these subjects is tied to one vehicle, pet or building. */
const TIED_SUBJECT_KINDS: Partial<Record<CoverageSubject, SubjectKind>> = {
  vehicle: "vehicle",
  pet: "pet",
  building: "address",
  contents: "address",
};

/** Products whose cover applies only during one activity, with that condition in plain words. */
export const ACTIVITY_CONDITIONS: Partial<Record<Product, string>> = {
  travel: "during a trip",
  bicycle: "in connection with your bike",
};

/** True when the two periods share a day and nothing shows that they insure different subjects. */
export function canComparePolicies(
  first: IndexedPolicy,
  second: IndexedPolicy,
  today: IsoDate,
): boolean {
  const hasDifferentSubject = IDENTIFYING_KINDS[first.product].some(
    (kind) =>
      IDENTIFYING_KINDS[second.product].includes(kind) &&
      compareSubjects(first, second, kind) === "different",
  );
  return (
    !hasDifferentSubject &&
    !(isNarrowerProduct(first, second) && isNarrowerProduct(second, first)) &&
    startsBeforeEnd(first, second, today) &&
    startsBeforeEnd(second, first, today)
  );
}

/** False for cover that is tied to a subject, unless both policies name the same one. */
export function canShareCategory(
  first: IndexedPolicy,
  second: IndexedPolicy,
  category: CoverageCategory,
): boolean {
  const kind = [first, second].some(isMotorLegalPolicy)
    ? "vehicle"
    : TIED_SUBJECT_KINDS[category.subject];
  return kind === undefined || compareSubjects(first, second, kind) === "same";
}

/** All of such a policy's cover, even for a contract dispute, is about its vehicle. */
export function isMotorLegalPolicy({ product, covers }: IndexedPolicy): boolean {
  return (
    product === "legal_expenses" &&
    [...covers.values()].some(({ category }) => category.subject === "vehicle")
  );
}

/** True when `policy` applies only during an activity to which `other` is not confined. */
export function isNarrowerProduct(policy: IndexedPolicy, other: IndexedPolicy): boolean {
  return policy.product in ACTIVITY_CONDITIONS && policy.product !== other.product;
}

function compareSubjects(
  first: IndexedPolicy,
  second: IndexedPolicy,
  kind: SubjectKind,
): "same" | "different" | "unknown" {
  const firstIds = getIdentifiers(first, kind);
  const secondIds = getIdentifiers(second, kind);
  if (firstIds.length === 0 || secondIds.length === 0) return "unknown";
  return firstIds.some((id) => secondIds.includes(id)) ? "same" : "different";
}

function getIdentifiers({ facts }: IndexedPolicy, kind: SubjectKind): string[] {
  return facts.subjects
    .filter((subject) => subject.kind === kind)
    .map(({ identifier }) => identifier);
}

/** Strict, because many policies end on the date on which their successor starts. */
function startsBeforeEnd(policy: IndexedPolicy, other: IndexedPolicy, today: IsoDate): boolean {
  return other.endDate === null || getStartDate(policy, today) < other.endDate;
}

/** A policy without dates counts as current; one with only an end date ran for at least a year. */
function getStartDate({ startDate, endDate }: IndexedPolicy, today: IsoDate): IsoDate {
  if (startDate !== null) return startDate;
  if (endDate === null) return today;
  const yearBeforeEnd = formatISO(subYears(parseISO(endDate), 1), { representation: "date" });
  return yearBeforeEnd < today ? yearBeforeEnd : today;
}
