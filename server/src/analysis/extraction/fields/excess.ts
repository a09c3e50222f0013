import { isDeepStrictEqual } from "node:util";
import type { PolicyType } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";
import { roundMoney } from "../amounts.ts";
import { type ExcessMention, findExcessMentions } from "./excess-mentions.ts";
import type { ExcessPart, ExtractedValue } from "./fields.types.ts";
import type { SourceDocument } from "./source-document.types.ts";

/** Sections that all have one excess make it the general one, from this many up. */
const MIN_AGREEING_SECTION_COUNT = 3;

interface Excess {
  amount: ExtractedValue<number>;
  parts: ExcessPart[];
}

/** Returns the excess that applies to claims in general. */
export function extractExcess(documents: SourceDocument[], type: PolicyType): Excess | null {
  if (type === "life") return null;
  for (const document of documents) {
    const mentions = findExcessMentions(document);
    const personalMentions = mentions.filter((mention) => mention.isPersonal);
    const excess =
      personalMentions.length > 0
        ? choosePersonalExcess(personalMentions)
        : chooseStandardExcess(mentions, document);
    // A schedule that lists excesses overrides the booklet's standard one, even when none of them is general.
    if (excess || (personalMentions.length > 0 && document.kinds[0] === "schedule")) return excess;
  }
  return null;
}

function choosePersonalExcess(mentions: ExcessMention[]): Excess | null {
  const general = mentions.filter((mention) => mention.scope === "general");
  const mainCover = mentions.filter((mention) => mention.scope === "mainCover");
  const voluntary = general.filter((mention) => mention.part === "voluntary");
  if (general.length > voluntary.length) return combineParts(general);
  return mainCover.length > 0
    ? combineParts([...mainCover, ...voluntary])
    : findSharedExcess(mentions);
}

/** A booklet's plain "£50 excess" is often one section's, so it counts only where no other figure is printed. */
function chooseStandardExcess(mentions: ExcessMention[], document: SourceDocument): Excess | null {
  const general = mentions.filter(
    (mention) => mention.scope === "general" && mention.part === null && mention.amount > 0,
  );
  const explicit = general.filter((mention) => mention.isExplicit);
  if (explicit.length > 0) return toExcess(findAgreed(explicit));
  const isOnlyFigure = document.kinds[0] === "summary" && findAgreed(mentions) !== null;
  return (isOnlyFigure ? toExcess(findAgreed(general)) : null) ?? findSharedExcess(mentions);
}

function findSharedExcess(mentions: ExcessMention[]): Excess | null {
  const payable = mentions.filter((mention) => mention.amount > 0);
  return payable.length >= MIN_AGREEING_SECTION_COUNT ? toExcess(findAgreed(payable)) : null;
}

/** Where drivers have different excesses, the first one listed is the policyholder's. */
function combineParts(mentions: ExcessMention[]): Excess | null {
  const findPart = (part: ExcessMention["part"]): ExcessMention | null =>
    mentions.find((mention) => mention.part === part) ?? null;
  const plain = mentions.filter((mention) => mention.part === null);
  const standard = findAgreed(plain.filter((mention) => mention.isExplicit));
  const compulsory = findPart("compulsory") ?? standard;
  const voluntary = findPart("voluntary");
  const total = findPart("total");
  if (!compulsory || !voluntary)
    return toExcess(total ?? compulsory ?? (voluntary?.amount ? null : findAgreed(plain)));

  const value = roundMoney(compulsory.amount + voluntary.amount);
  if (total && total.amount !== value) return toExcess(total);
  return {
    amount: { value, quotes: mergeQuotes(compulsory.quote, voluntary.quote), needsCheck: false },
    parts: [
      { kind: "compulsory", amount: compulsory.amount, quote: compulsory.quote },
      { kind: "voluntary", amount: voluntary.amount, quote: voluntary.quote },
    ],
  };
}

/** Two parts in one sentence need that sentence only once. */
function mergeQuotes(first: Quote, second: Quote): Quote[] {
  return isDeepStrictEqual(first, second) ? [first] : [first, second];
}

function findAgreed(mentions: ExcessMention[]): ExcessMention | null {
  const [first = null] = mentions;
  return mentions.every((mention) => mention.amount === first?.amount) ? first : null;
}

function toExcess(mention: ExcessMention | null): Excess | null {
  return (
    mention && {
      amount: { value: mention.amount, quotes: [mention.quote], needsCheck: false },
      parts: [],
    }
  );
}
