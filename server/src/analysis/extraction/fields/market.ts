import { type Market, MARKETS } from "../../lexicon/markets.ts";
import { createPhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import type { Token } from "../../lexicon/tokens.ts";
import { sumBy } from "../../statistics.ts";
import { countValues } from "./ranking.ts";

const CUE_SCORES = { strong: 4, address: 3, weak: 1, currency: 6 };
const MIN_MARKET_SCORE = 3;
const MIN_SCORE_MARGIN = 2;

const LOCALE_REGION_PATTERN = /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})\b/i;

const cueMatcher = createPhraseMatcher(
  MARKETS.flatMap((market) => [
    ...market.strongCues.map((cue) => ({
      phrases: [cue],
      value: { market, score: CUE_SCORES.strong },
    })),
    ...market.weakCues.map((cue) => ({
      phrases: [cue],
      value: { market, score: CUE_SCORES.weak },
    })),
  ]),
);

interface MarketEvidence {
  text: string;
  tokens: Token[];
  /** The ISO 4217 code of most figures, "$" for a bare dollar sign, or null without figures. */
  mainCurrency: string | null;
}

/** Returns the market that a document was issued in, or null when its cues are few or conflict. */
export function detectMarket({ text, tokens, mainCurrency }: MarketEvidence): Market | null {
  const cues = countValues(cueMatcher.findLongestMatches(tokens).map((match) => match.value));
  const scoreMarket = (market: Market): number =>
    sumBy(cues, ({ value }) => (value.market === market ? value.score : 0)) +
    (market.addressPattern.test(text) ? CUE_SCORES.address : 0) +
    (market.currency === mainCurrency ? CUE_SCORES.currency : 0);

  const [best, second] = MARKETS.filter((market) => mainCurrency !== "$" || market.usesDollarSign)
    .map((market) => ({ market, score: scoreMarket(market) }))
    .sort((left, right) => right.score - left.score);
  if (!best || best.score < MIN_MARKET_SCORE) return null;
  return best.score - (second?.score ?? 0) >= MIN_SCORE_MARGIN ? best.market : null;
}

export function findLocaleMarket(locale: string | null): Market | null {
  const region = LOCALE_REGION_PATTERN.exec(locale ?? "")?.[1]?.toUpperCase();
  return MARKETS.find((market) => market.region === region) ?? null;
}
