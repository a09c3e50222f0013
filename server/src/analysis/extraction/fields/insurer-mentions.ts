import { INSURER_BRANDS } from "../../lexicon/insurer-brands.ts";
import type { Span } from "../../quote.types.ts";
import { buildAlternation } from "../../regular-expressions.ts";
import { readLeadingName, readTrailingName } from "./company-names.ts";
import { findTitles } from "./document-kinds.ts";
import { findNeighbor } from "./fragments.ts";
import { findLabelledTexts } from "./labelled-text.ts";
import { countValues } from "./ranking.ts";
import type { SourceDocument } from "./source-document.types.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_NAME_LENGTH = 100;
const MAX_QUALIFIER_LENGTH = 45;
const MIN_LETTERHEAD_SIZE_RATIO = 1.4;

const INSURER_LABEL_PATTERN =
  /^(?:(?:your |the |name of (?:the )?)?(?:insurer|underwriter|(?:insurance|insuring|issuing|underwriting) company|(?:insurance )?(?:provider|carrier))(?: name|\(s\))?|company(?: \(insurer\))?|(?:underwritten|insured|issued) by)(?= ?:|$)/i;
/** Follows a brand that is also a street or a town, as in "Churchill Road" and "Erie, PA". */
const ADDRESS_SUFFIX = String.raw` (?:Road|ROAD|Street|STREET|Avenue|AVENUE|Lane|Close|Drive|Court|Place|Square|Way|R[Dd]|S[Tt]|Ave|AVE)\b|,? [A-Z]{2},? ?[A-Z]?\d`;
const BRAND_PATTERN = new RegExp(
  `\\b${buildAlternation(INSURER_BRANDS.flatMap((brand) => [brand, brand.toUpperCase()]))}(?![A-Za-z]|${ADDRESS_SUFFIX})`,
  "g",
);
const COMPANY_PATTERN =
  /\b(?:insurance|assurance|indemnity|casualty|mutual|underwriting|life|general)(?: \(?[a-z]+\)?){0,2}? (?:company|co|corporation|limited|ltd|p[li]c|inc|pty|pte|dac|berhad|exchange|society|group)\b/gi;
/** Phrases that a name follows. */
const LEAD_IN_PATTERNS = {
  underwriter:
    /\b(?:underwritten|insured|(?:insurance|policy|product|cover(?:age)?|plan) (?:is )?(?:issued|provided|offered)) by:? |\binsurer (?:of [a-z ]{1,40} )?is |\b(?:we|us|our|insurer)["”’']?(?: means?| refers? to|:| [-–]) /gi,
  greeting: /\b(?:welcome to|for (?:choosing|(?:insuring|staying|being) with)) /gi,
  tradingName: /\b(?:trading as|t\/a|doing business as|d\/?b\/?a) /gi,
};
const TRADING_NAME_PATTERN =
  / is (?:a (?:registered )?(?:trading|business|brand) (?:name|style)|an appointed representative)\b/gi;
const OTHER_PARTY_PATTERN =
  /\b(?:previous|prior|underlying|mortgagee|lienholder|loss payee|interested party|financ(?:e|ed|ier)|lender|hypothecat\w+|bank(?: name)?|employer|broker|agent|(?<!insurance )agency|intermediary|producer)\b[^.]*$/i;
const INSURANCE_NAME_PATTERN = / (?:insurance|assurance|insure|mutual|life|health)$/i;

export type InsurerSignal =
  | "label"
  | "underwriter"
  | "greeting"
  | "tradingName"
  | "company"
  | "brand"
  | "title"
  | "masthead"
  | "letterhead";

export interface InsurerMention {
  name: string;
  signal: InsurerSignal;
  /** The block or entry that holds the name. */
  span: Span;
}

export function findInsurerMentions({
  pages,
  personalPages,
  samplePages,
}: SourceDocument): InsurerMention[] {
  const formPages = samplePages.filter((page) => page === pages[0] || personalPages.includes(page));
  const labelledNames = findLabelledTexts(formPages, INSURER_LABEL_PATTERN, readLeadingName);
  const mentions = [
    ...labelledNames.map(({ value, quote }): InsurerMention => ({
      name: value,
      signal: "label",
      span: quote,
    })),
    ...pages.slice(0, 1).flatMap(findTitles).flatMap(findTitleMentions),
    ...personalPages.slice(0, 1).flatMap(findLetterheadMentions),
    ...samplePages
      .flatMap((page) => page.getFragments())
      .flatMap(({ span }) => findTextMentions(span)),
  ];
  const otherPartyTexts = personalPages.flatMap(findOtherPartyTexts);
  return mentions.filter(
    ({ span }) =>
      !otherPartyTexts.some(
        (other) => other.page === span.page && other.endOffset === span.endOffset,
      ),
  );
}

/** Returns the values under labels such as "Previous insurer" and "Mortgagee". */
function findOtherPartyTexts(page: SourcePage): Span[] {
  const fragments = page.getFragments();
  return fragments
    .filter((fragment) =>
      [
        findNeighbor(fragments, fragment, "left")?.span,
        findNeighbor(fragments, fragment, "above")?.span,
        fragment.block.kind === "table_row" ? page.getHeading(fragment.block) : null,
      ].some(
        (label) =>
          label &&
          label.text.length <= MAX_QUALIFIER_LENGTH &&
          OTHER_PARTY_PATTERN.test(label.text),
      ),
    )
    .map((fragment) => fragment.span);
}

/** A masthead is a title that opens with a name such as "Harbour Insurance". A logo can be in lower case. */
function findTitleMentions(span: Span): InsurerMention[] {
  const isLogo = !span.text.includes(" ");
  const name = readLeadingName(
    isLogo ? span.text.charAt(0).toUpperCase() + span.text.slice(1) : span.text,
  );
  const names = new Set([...(span.text.match(BRAND_PATTERN) ?? []), ...(name ? [name] : [])]);
  return [...names].map((title) => ({
    name: title,
    signal: INSURANCE_NAME_PATTERN.test(title) ? "masthead" : "title",
    span,
  }));
}

/** Returns the names that are set in large type on `page`. */
function findLetterheadMentions(page: SourcePage): InsurerMention[] {
  const fragments = page.getFragments();
  const [bodyHeight] = countValues(fragments.map(({ lineHeight }) => Math.round(lineHeight)));
  const minLineHeight = MIN_LETTERHEAD_SIZE_RATIO * (bodyHeight?.value ?? 0);
  return fragments
    .filter(
      ({ lineHeight, span }) => lineHeight >= minLineHeight && span.text.length <= MAX_NAME_LENGTH,
    )
    .flatMap(({ span }) => findTitleMentions(span))
    .map((mention) => ({ ...mention, signal: "letterhead" }));
}

function findTextMentions(span: Span): InsurerMention[] {
  const { text } = span;
  const mentions: InsurerMention[] = [];
  const collectMentions = (
    signal: InsurerSignal,
    pattern: RegExp,
    readName: (match: RegExpExecArray) => string | null,
  ): void => {
    for (const match of text.matchAll(pattern)) {
      const name = readName(match);
      const qualifier = text.slice(Math.max(0, match.index - MAX_QUALIFIER_LENGTH), match.index);
      if (name && !OTHER_PARTY_PATTERN.test(qualifier)) mentions.push({ name, signal, span });
    }
  };
  const readNameBefore = (offset: number): string | null =>
    readTrailingName(text.slice(Math.max(0, offset - MAX_NAME_LENGTH), offset));
  const readNameAfter = ({ 0: leadIn, index }: RegExpExecArray): string | null =>
    readLeadingName(text.slice(index + leadIn.length));

  collectMentions("underwriter", LEAD_IN_PATTERNS.underwriter, readNameAfter);
  collectMentions("greeting", LEAD_IN_PATTERNS.greeting, readNameAfter);
  collectMentions("tradingName", LEAD_IN_PATTERNS.tradingName, readNameAfter);
  collectMentions("tradingName", TRADING_NAME_PATTERN, (match) => readNameBefore(match.index));
  collectMentions("company", COMPANY_PATTERN, (match) =>
    readNameBefore(match.index + match[0].lastIndexOf(" ")),
  );
  collectMentions("brand", BRAND_PATTERN, (match) => match[0]);
  return mentions;
}
