import { EXCESS_WORD, LIMIT_WORD } from "../../lexicon/amount-cues.ts";
import type { ChangeSide } from "../comparison.types.ts";
import { groupBy } from "../../group-by.ts";
import { lowerFirst } from "../phrasing.ts";
import type { ProvisionPair } from "./align-provisions.ts";
import {
  createSide,
  type DetectedChange,
  getFieldName,
  classifyProvision,
} from "./detected-change.ts";
import { describeDifference, type Figure } from "./figures.ts";
import type { Provision } from "./provisions.ts";

export interface FigurePair {
  previous: Figure | undefined;
  current: Figure | undefined;
}

/** Returns the figures of the previous provision that the current one replaces with another value. */
export function findReplacedFigures({ previous, current }: ProvisionPair): FigurePair[] {
  if (
    previous.template === current.template &&
    previous.figures.length === current.figures.length
  ) {
    return previous.figures
      .map((figure, index) => ({ previous: figure, current: current.figures[index] }))
      .filter((pair) => !isSameFigure(pair.previous, pair.current));
  }
  const candidatesByKey = groupBy(findOwnFigures(current, previous), getFigureKey);
  return findOwnFigures(previous, current).flatMap((figure) => {
    const replacement = candidatesByKey.get(getFigureKey(figure))?.shift();
    return replacement ? { previous: figure, current: replacement } : [];
  });
}

/** Returns the first limit of one provision when the other one states no figure. */
export function findOneSidedLimit({ previous, current }: ProvisionPair): FigurePair | undefined {
  if (previous.figures.length > 0 && current.figures.length > 0) return undefined;
  const isLimit = ({ meaning }: Figure): boolean => meaning === "limit";
  const pair = { previous: previous.figures.find(isLimit), current: current.figures.find(isLimit) };
  return (pair.previous ?? pair.current) && pair;
}

/** Returns a percentage excess that only one provision has, such as the 20% of "£100 plus 20%". */
export function findOneSidedCopayments({ previous, current }: ProvisionPair): FigurePair[] {
  const pair = {
    previous: previous.figures.find(isCopayment),
    current: current.figures.find(isCopayment),
  };
  return Boolean(pair.previous) === Boolean(pair.current) ? [] : [pair];
}

function isCopayment({ unit, meaning }: Figure): boolean {
  return unit === "percentage" && meaning === "excess";
}

export function describeFigureChange(
  provisions: ProvisionPair,
  figures: FigurePair,
): DetectedChange {
  const { previous, current } = figures;
  const provision = provisions.current.item ? provisions.current : provisions.previous;
  const figure = current ?? previous;
  const field = getFigureName(provision, figure);
  const difference = previous && current ? describeDifference(previous, current) : null;
  return {
    type: "figure",
    change: "changed",
    field: figure?.tierLabel ? `${field} (${figure.tierLabel})` : field,
    difference,
    previous: createFigureSide(provisions.previous, previous),
    current: createFigureSide(provisions.current, current),
    ...classifyProvision(provision),
    summaryPhrase: figure && difference ? composeFigurePhrase(provision, figure, difference) : null,
  };
}

function isSameFigure(figure: Figure, other: Figure | undefined): boolean {
  return figure.unit === other?.unit && figure.value === other.value;
}

function findOwnFigures(provision: Provision, other: Provision): Figure[] {
  return provision.figures.filter(
    (figure) => !other.figures.some((otherFigure) => isSameFigure(figure, otherFigure)),
  );
}

function getFigureKey({ unit, meaning, tierLabel }: Figure): string {
  return `${unit}|${meaning}|${tierLabel}`;
}

function getFigureName(provision: Provision, figure: Figure | undefined): string {
  const { title } = provision;
  if (figure?.meaning === "excess") return EXCESS_WORD.test(title) ? title : `${title}: excess`;
  if (figure?.meaning === "limit") return LIMIT_WORD.test(title) ? title : `${title}: limit`;
  return getFieldName(provision);
}

/** Returns null for a figure that may not be the user's, or that has no short name. */
function composeFigurePhrase(
  provision: Provision,
  figure: Figure,
  difference: string,
): string | null {
  const { category, status, title } = provision;
  if (!category || status === "optional" || figure.meaning === "other" || figure.tierLabel)
    return null;
  const isSelfDescribing = EXCESS_WORD.test(title) || LIMIT_WORD.test(title);
  const prefix = isSelfDescribing ? "the" : `the ${figure.meaning} for`;
  return `${prefix} ${lowerFirst(title)} is ${difference}`;
}

function createFigureSide(provision: Provision, figure: Figure | undefined): ChangeSide {
  return createSide(provision, figure?.text ?? "None stated", figure ? [figure] : []);
}
