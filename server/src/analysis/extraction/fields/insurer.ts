import { groupBy } from "../../group-by.ts";
import { INSURER_BRANDS } from "../../lexicon/insurer-brands.ts";
import { sumBy } from "../../statistics.ts";
import { splitSentences } from "../clauses/sentences.ts";
import { getNameKey } from "./company-names.ts";
import type { ExtractedValue } from "./fields.types.ts";
import {
  findInsurerMentions,
  type InsurerMention,
  type InsurerSignal,
} from "./insurer-mentions.ts";
import { filterHighest } from "./ranking.ts";
import type { SourceDocument } from "./source-document.types.ts";

const SIGNAL_SCORES: Record<InsurerSignal, number> = {
  label: 6,
  underwriter: 4,
  greeting: 4,
  tradingName: 6,
  company: 3,
  masthead: 3,
  title: 2,
  brand: 2,
  letterhead: 0,
};
const NAME_PRIORITIES = { letterhead: 2, named: 1, fallback: 0 };
const DOMAIN_SCORE = 3;
const MIN_INSURER_SCORE = 3;
/** A shorter key is inside too many unrelated domains. */
const MIN_PARTIAL_KEY_LENGTH = 5;
/** A short first word in capitals is taken to be an abbreviation. */
const CAPITALISED_WORD_PATTERN = /^[A-Z]{5,}\b|(?<= )[A-Z]{3,}\b/g;
const BROKER_NAME_PATTERN = /\b(?:brok(?:ers?|ing|erage)|agency|agencies)\b/i;
const DOMAIN_PATTERN =
  /(?<![a-z\d-])[a-z\d-]{2,40}(?=\.(?:com?|net|ie|ca|in|sg|hk|my|eu|insure)\b)/g;

const BRANDS_BY_KEY = new Map(
  INSURER_BRANDS.toReversed().map((brand) => [getNameKey(brand), brand]),
);

/** Returns the brand at the top of the customer's own pages, else the name that most kinds of signal agree on. */
export function extractInsurer(documents: SourceDocument[]): ExtractedValue<string> | null {
  const mentionsByKey = groupBy(documents.flatMap(findInsurerMentions), ({ name }) =>
    getNameKey(name),
  );
  const domains = documents
    .flatMap((document) => document.samplePages)
    .flatMap((page) => page.span.text.toLowerCase().match(DOMAIN_PATTERN) ?? []);
  const candidates = [...mentionsByKey].map(([key, mentions]) => ({
    key,
    mentions,
    score: scoreName(key, mentions, domains),
  }));
  const convincing = candidates.filter(({ score }) => score >= MIN_INSURER_SCORE);
  const preferred = filterHighest(convincing, ({ key, mentions }) =>
    getPriority(key, mentions, domains),
  );
  const [best] = filterHighest(preferred, ({ score }) => score);
  const [mention] = filterHighest(best?.mentions ?? [], ({ signal }) => SIGNAL_SCORES[signal]);
  if (!best || !mention) return null;

  const sentences = splitSentences(mention.span).filter(({ span }) =>
    span.text.includes(mention.name),
  );
  const quotes = sentences.slice(0, 1).map(({ span }) => ({ ...span, context: [] }));
  return { value: getDisplayName(mention.name, best.mentions), quotes, needsCheck: false };
}

/** A broker's name, and a title that may be the product's name, count only where no insurer is named. */
function getPriority(key: string, mentions: InsurerMention[], domains: string[]): number {
  const hasSignal = (...signals: InsurerSignal[]): boolean =>
    mentions.some(({ signal }) => signals.includes(signal));
  const isInsurer = hasSignal("label", "underwriter", "brand");
  // Many insurers sell through an agency of their own name.
  if (!isInsurer && mentions.some(({ name }) => BROKER_NAME_PATTERN.test(name)))
    return NAME_PRIORITIES.fallback;
  const isBrand = domains.includes(key) || hasSignal("greeting", "tradingName", "brand");
  if (isBrand && hasSignal("letterhead")) return NAME_PRIORITIES.letterhead;
  return isInsurer || isBrand || hasSignal("company", "letterhead")
    ? NAME_PRIORITIES.named
    : NAME_PRIORITIES.fallback;
}

function scoreName(key: string, mentions: InsurerMention[], domains: string[]): number {
  const signals = new Set(mentions.map((mention) => mention.signal));
  const hasDomain = domains.some((domain) =>
    key.length < MIN_PARTIAL_KEY_LENGTH
      ? domain === key || domain === `${key}insurance`
      : domain.includes(key),
  );
  const signalScore = sumBy([...signals], (signal) => SIGNAL_SCORES[signal]);
  return signalScore + Number(hasDomain) * DOMAIN_SCORE + Math.log(mentions.length);
}

/** Returns the listed spelling of a brand, else the shortest printed form of `fullName`. */
function getDisplayName(fullName: string, mentions: InsurerMention[]): string {
  const brand = mentions.some((mention) => mention.signal === "brand")
    ? BRANDS_BY_KEY.get(getNameKey(fullName))
    : undefined;
  const [name = ""] = filterHighest(
    mentions
      .map((mention) => mention.name)
      .filter((candidate) => fullName.toLowerCase().startsWith(candidate.toLowerCase())),
    (candidate) => -candidate.length,
  );
  return (
    brand ??
    name.replace(CAPITALISED_WORD_PATTERN, (word) => word.charAt(0) + word.slice(1).toLowerCase())
  );
}
