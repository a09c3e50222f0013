import { formatList } from "../../comparison/phrasing.ts";
import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { toSentenceCase, trimListEnding } from "../../extraction/items/plain-text.ts";
import { type Figure, findFigures } from "../figures.ts";
import type { FigureKind } from "../question/question.types.ts";
import { isSpecialBenefit, namesOtherObject } from "../retrieval/match-clauses.ts";
import { findSubjectMentions } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { toPlainLanguage } from "./plain-language.ts";
import { selectSentence } from "./statement.ts";
import { selectAskedAmounts } from "./table-rows.ts";
import { describeLocation, findBenefitName, findSharedTopic, isForOtherObject } from "./topics.ts";

const MAX_FIGURE_COUNT = 4;
const MAX_FIGURE_LINE_CHARS = 110;

/** A label followed by its figure: "Claims allowed: 2 a year". */
const FIGURE_LINE = /^[A-Z]\D+ [$£€]?\d/;

/** What an amount is counted by: "per person, per trip", "in total". */
const AMOUNT_BASIS =
  /^(?:,? (?:in total|a (?:day|night|week|month|year)|(?:per|for (?:each|every|any one)|each|in any one) (?:(?:insured|claiming|policy|calendar|single|full|complete|\d+) )*(?:period of insurance|[a-z]+)))+/i;
/** What a percentage is taken of: "of the sum insured". */
const PERCENTAGE_BASIS = /^ of [^,.;:()]{1,60}?(?=[,.;]| for | if |$)/;

const ADDITIONAL_AMOUNT = /\b(?:additional|extra|further) (?:excess|deductible|\S*\d)/i;

/** The unit of "a 14-day period", which is plural when the period stands alone. */
const ATTRIBUTIVE_PERIOD = /(?<=\d\d|[2-9])[ -](hour|day|week|month|year)$/;

const AGE_LABEL = /^aged?(?: of| is|:)? /i;

type NamedFigureKind = Exclude<FigureKind, "count">;

const FIGURE_NAMES: Record<NamedFigureKind, string> = {
  money: "amount",
  duration: "period",
  age: "age given",
  phone: "number to call",
};
const PERIOD_NAMES: Record<string, string> = {
  cooling_off: "time limit",
  claim_deadline: "time limit",
  waiting_period: "waiting period",
};

/** Returns the figures that the question asks for, from the sentence that bears most on it. */
function findAskedFigures(clause: Clause, search: Search): Figure[] {
  const { expectedFigure } = search.question;
  if (!expectedFigure) return [];
  const figures =
    expectedFigure === "money"
      ? // A percentage with no known meaning may measure anything, such as the area of a burn.
        selectAskedAmounts(clause, search).filter(
          ({ kind, meaning }) => kind !== "percentage" || meaning !== "other",
        )
      : findFigures(clause, expectedFigure);
  const sentence = selectSentence(clause.quote.text, clause, search);
  return figures.filter((figure) => sentence.includes(figure.text));
}

function nameFigure(kind: NamedFigureKind, { clause }: Candidate, search: Search): string {
  const meaning = kind === "money" ? selectAskedAmounts(clause, search)[0]?.meaning : undefined;
  if (meaning === "limit") return "limit";
  if (meaning === "excess")
    return `${ADDITIONAL_AMOUNT.test(clause.quote.text) ? "additional " : ""}${search.index.excessTerm}`;
  const periodNames = search.facets
    .flatMap((facet) => facet.conceptIds)
    .flatMap((conceptId) => PERIOD_NAMES[conceptId] ?? []);
  return (kind === "duration" && periodNames[0]) || FIGURE_NAMES[kind];
}

/** Says what the figure is for, with a leading space, or returns "" when that is not certain. */
function describeTopic(candidate: Candidate, search: Search): string {
  const { clause } = candidate;
  const title = clause.label ?? clause.subject;
  if (title && isSpecialBenefit(clause, search)) return ` under “${toSentenceCase(title)}”`;
  // A figure for spectacles is not the limit for baggage or for theft in general.
  const topic = namesOtherObject(clause, search)
    ? findSharedTopic(candidate, {
        ...search,
        facets: search.facets.filter(({ kind }) => kind !== "event"),
      })
    : (findBenefitName(clause, search) ?? findSharedTopic(candidate, search));
  return topic ? ` for ${topic}` : "";
}

/** States the figure of a clause that can't be reworded, and leaves its terms to the quote. */
export function describeFigures(candidate: Candidate, search: Search): string[] | null {
  const { clause } = candidate;
  const { expectedFigure } = search.question;
  if (expectedFigure === "money" && isForOtherObject(candidate, search)) return null;
  const values = new Set(
    findAskedFigures(clause, search).map(({ text, endOffset }) =>
      toPlainLanguage(
        text.replace(ATTRIBUTIVE_PERIOD, " $1s").replace(AGE_LABEL, "") +
          ((text.endsWith("%") ? PERCENTAGE_BASIS : AMOUNT_BASIS).exec(
            clause.quote.text.slice(endOffset),
          )?.[0] ?? ""),
      ),
    ),
  );
  // A count means nothing without its row or sentence, which says what is counted.
  if (
    expectedFigure === "count" &&
    values.size > 0 &&
    clause.form === "table_row" &&
    clause.label
  ) {
    return [
      `${search.policyLabel} lists ${toPlainLanguage(clause.quote.text.slice(clause.label.length))} ${describeLocation(clause, search)}`,
    ];
  }
  if (
    !expectedFigure ||
    expectedFigure === "count" ||
    values.size === 0 ||
    values.size > MAX_FIGURE_COUNT
  )
    return null;
  if (values.size > 1) {
    return [
      `${search.policyLabel} gives ${formatList([...values])} ${describeLocation(clause, search)}`,
      "the quote says when each applies",
    ];
  }

  const name =
    nameFigure(expectedFigure, candidate, search) +
    (expectedFigure === "phone" ? "" : describeTopic(candidate, search));
  const sentence = `the ${name} in ${search.policyLabel} is ${formatList([...values])}`;
  return expectedFigure === "phone" ? [sentence] : [sentence, "the quote has the exact terms"];
}

/** Quotes a short schedule line whole, for a figure whose kind or meaning is unknown. */
export function quoteFigureLine(
  { quote: { text }, label }: Clause,
  search: Search,
): string[] | null {
  const isFigureLine =
    label !== null && text.length <= MAX_FIGURE_LINE_CHARS && FIGURE_LINE.test(text);
  return isFigureLine && !search.asksForVerdict && findSubjectMentions(label, search).length > 0
    ? [`${search.policyLabel} lists “${trimListEnding(text.replaceAll("\n", " "))}”`]
    : null;
}
