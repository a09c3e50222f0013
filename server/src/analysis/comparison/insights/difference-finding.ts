import type { IsoDate } from "../../policy.types.ts";
import type { Finding, FindingEvidence, FindingSide } from "../comparison.types.ts";
import { groupBy } from "../../group-by.ts";
import { lowerFirst } from "../phrasing.ts";
import { formatFigure, getExcess, getLimit, type MoneyFigure } from "./cover-figures.ts";
import type { Cover, IndexedPolicy } from "./cover-index.ts";
import {
  createCoverEntry,
  createCoverSide,
  createPeriodNotes,
  type EvidenceEntry,
  identifyFinding,
} from "./finding-parts.ts";
import {
  type ExcludedCover,
  isIncidental,
  type PolicyPair,
  type SharedCover,
} from "./match-cover.ts";

/** A difference in a category of lower weight is not worth a card. */
const MIN_IMPORTANT_WEIGHT = 6;

/** The unequal limits or excesses of shared cover. */
interface FigureDifference {
  match: SharedCover;
  figure: MoneyFigure;
  otherFigure: MoneyFigure;
}

interface Difference {
  title: string;
  sentence: string;
  sides: FindingSide[];
  evidence: FindingEvidence;
}

/** Returns one finding with every important difference of `pair`, led by the most serious. */
export function findDifference(pair: PolicyPair, today: IsoDate): Finding | undefined {
  const shared = pair.shared.filter(isImportant);
  const differences = [
    ...pair.excluded.filter(isImportant).map(describeExclusion),
    ...findFigureDifferences(shared, getLimit).map(describeLimits),
    ...findFigureDifferences(shared, getExcess).map(describeExcesses),
  ];
  const [main, ...others] = differences;
  if (!main) return undefined;

  const identity = identifyFinding("difference", pair.policies, today);
  const sortByPolicy = <Value extends { policyId: string }>(values: Value[]): Value[] =>
    identity.policyIds.flatMap((id) => values.filter(({ policyId }) => policyId === id));
  const remainder = others.length === 1 ? "one more way" : `${others.length} more ways`;
  return {
    ...identity,
    title: main.title,
    body: others.length === 0 ? main.sentence : `${main.sentence} They differ in ${remainder}.`,
    estimate: null,
    notes: createPeriodNotes(pair.policies, today),
    sides: sortByPolicy(main.sides),
    evidence: differences.map(({ evidence }) => ({
      ...evidence,
      entries: sortByPolicy(evidence.entries),
    })),
  };
}

function isImportant({ cover: { category } }: { cover: Cover }): boolean {
  return category.weight >= MIN_IMPORTANT_WEIGHT && !isIncidental(category);
}

/** Two amounts that recur, as general excesses do in every category, are one difference. */
function findFigureDifferences(
  shared: SharedCover[],
  getFigure: (policy: IndexedPolicy, cover: Cover) => MoneyFigure | undefined,
): FigureDifference[] {
  const differences = shared.flatMap((match) => {
    const figure = getFigure(match.policy, match.cover);
    const otherFigure = getFigure(match.other, match.otherCover);
    if (!figure?.quotes.length || !otherFigure?.quotes.length) return [];
    const isDifferent =
      figure.currency === otherFigure.currency && figure.amount !== otherFigure.amount;
    return isDifferent ? { match, figure, otherFigure } : [];
  });
  const groups = groupBy(differences, (each) => `${each.figure.amount}:${each.otherFigure.amount}`);
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

function describeExclusion({ policy, cover, other, exclusion }: ExcludedCover): Difference {
  const subject = lowerFirst(cover.category.title);
  const value = "Not covered";
  return {
    title: `Only one policy covers ${subject}`,
    sentence: `${policy.name} covers ${subject}. ${other.name} lists this as not covered.`,
    sides: [
      createCoverSide(policy, cover),
      {
        policyId: other.id,
        policyName: other.name,
        headline: value,
        caption: null,
        uniqueCover: [],
      },
    ],
    evidence: {
      title: cover.category.title,
      entries: [
        createCoverEntry(policy, cover),
        { policyId: other.id, value, quote: exclusion.quote },
      ],
    },
  };
}

function describeLimits({ match, figure, otherFigure }: FigureDifference): Difference {
  const { policy, cover, other, otherCover } = match;
  const isWider = otherCover.category !== cover.category;
  const otherScope = isWider ? ` for ${lowerFirst(otherCover.category.title)}` : "";
  return {
    title: `Different limits for ${lowerFirst(cover.category.title)}`,
    sentence: `${policy.name} pays up to ${formatFigure(figure)}. ${other.name} pays up to ${formatFigure(otherFigure)}${otherScope}.`,
    sides: createSides(match),
    evidence: {
      title: cover.category.title,
      entries: [createCoverEntry(policy, cover), createCoverEntry(other, otherCover)],
    },
  };
}

function describeExcesses({ match, figure, otherFigure }: FigureDifference): Difference {
  const { policy, cover, other } = match;
  const subject = lowerFirst(cover.category.title);
  return {
    title: `Different excesses for ${subject}`,
    sentence: `You pay the first ${formatFigure(figure)} with ${policy.name}, and the first ${formatFigure(otherFigure)} with ${other.name}.`,
    sides: createSides(match),
    evidence: {
      title: `Excess for ${subject}`,
      entries: [...createExcessEntries(policy, figure), ...createExcessEntries(other, otherFigure)],
    },
  };
}

function createSides({ policy, cover, other, otherCover }: SharedCover): FindingSide[] {
  return [createCoverSide(policy, cover), createCoverSide(other, otherCover)];
}

function createExcessEntries(policy: IndexedPolicy, excess: MoneyFigure): EvidenceEntry[] {
  const value = formatFigure(excess);
  return excess.quotes.map((quote) => ({ policyId: policy.id, value, quote }));
}
