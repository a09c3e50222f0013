import type { Block } from "../../layout/layout.types.ts";
import type { Span } from "../../quote.types.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { DANGLING_ENDING } from "../../lexicon/item-wording.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";

export const MAX_LABEL_LENGTH = 70;

const MAX_BARE_NAME_LENGTH = 45;

const LIST_CONTINUATION = /^[a-z]|(?:[:;,]|\b(?:and|or))$/;
const NUMBERING =
  /^(?:(?:(?:sub-?)?section|part|coverage|cover|benefit|module|chapter|step|item|option|extension|endorsement)(?:: -)? (?:[A-Z]?\d+(?:\.\d+)*[A-Za-z]?|[IVX]{1,4}|[A-Z]|one|two|three|four|five|six|seven|eight|nine|ten)\b(?: ?\([ivx]+\))?[.:)]?|\d+(?:\.\d+)+\.?|\d{1,2} ?[.)]|\d{1,2}(?= [A-Z])|\(?[A-Za-z][.)](?= ))\s*[–—:/-]?\s*/i;
const SECTION_HEADING =
  /^(?:section|part|coverage|benefit|module)(?:: -)? (?:\d|[IVX]{1,4}\b|[A-Z]\d*\b|one|two|three|four|five|six|seven|eight|nine|ten)/i;
const NON_LATIN_TEXT = /[\u2e80-\u9fff\uff00-\uffef][^A-Za-z$£€]*/g;
const LABEL_SUFFIX =
  /(?:\s*[–-]?\s*\(?(?:continued|cont['’]?d|cont\.)\)?| section$| \((?:pg|page)\.? ?[\d -]+\)|[\s*^†#:.,;–—-])+$/i;
/** A heading that names the document or a part of it, and no benefit. */
const GENERIC_HEADING =
  /^\(|\b(?:^extensions?$|policy|insurance|document|booklet|wording|schedule|declarations?|statement|pds|information|introduction|important|notes?|summary|key facts|overview|general|^changes|included with|remember|warning|details?|table of|hotline|^items? \d|things|options|types? of|guide|benefits of|product|company|version|faqs?|^key$)\b|\?$/i;
const ONE_WORD_BENEFIT = /^(?:loss|damage|liability|accident)(?: cover(?:age)?s?)?$/i;
const LETTER_SUFFIX = / A$/;
const RUN_IN_LABEL = /^([A-Z][^:.;–—]{2,60}?)(?::| [–—-]) +(?=\S)/;
/** A run-in heading that ends in a full stop: "Grace Period. You have 31 days…". */
const TITLE_CASE_LABEL = /^([A-Z][a-z]{3,}(?: (?:[A-Z][a-z]+|of|and|or)){0,4})\. (?=[A-Z])/;
/** A figure, its basis or an example after a row's name. */
const ROW_LABEL_NOTE =
  /^\S*[$£€]\S+ | \(?(?:[$£€₹]|rs\.? ?\d|up to\b|each (?:person|occurrence|accident)|state minimum|(?<!\()e\.?g\b|per (?:any|person|claim|item)\b).*$/gi;
const LABEL_END = /[:.–—-]$/;
const TEXT_AFTER_LABEL = /^(?:$|\s*[:–—(-]|\s+[A-Z“"])/;
const SENTENCE_WORD =
  /\b(?:is|are|will|must|may|shall|means|we|you|following|example|^any|note|reminder|important|includ(?:es?|ing)|apart from|except|unless)\b/i;
const DEFINITION_OPENING =
  /^[“"‘']{0,2}([A-Z][^“”".:;]{1,50}?)[”"’']{0,2}:? (?:means|shall mean|refers? to|is defined as)\b|^[“"‘]{1,2}([A-Z][^“”"]{1,50})[”"] (?:is|are)\b/;

/** Removes a translation, footnote marks and "continued". */
export function trimLabel(text: string): string {
  return text.replace(NON_LATIN_TEXT, "").replace(LABEL_SUFFIX, "").trim();
}

/** Like `trimLabel`, and removes up to two levels of numbering: "Part 1, 1.2". */
export function cleanLabel(text: string): string {
  return trimLabel(trimLabel(text).replace(NUMBERING, "").replace(NUMBERING, ""));
}

export function isSectionHeading(text: string): boolean {
  return SECTION_HEADING.test(text);
}

/** Returns the benefit or peril that a heading or label names, or null when it names none. */
export function readSubject(text: string): string | null {
  const subject = cleanLabel(text);
  const isSubject =
    (countContentWords(subject) > 0 || ONE_WORD_BENEFIT.test(subject)) &&
    subject.length <= MAX_LABEL_LENGTH &&
    !GENERIC_HEADING.test(subject) &&
    !DANGLING_ENDING.test(subject.replace(LETTER_SUFFIX, "")) &&
    isNounPhrase(subject) &&
    findHeadingRole(subject) === null;
  return isSubject ? subject : null;
}

/** Returns the subject of a block that consists of only a short name. */
export function readBareName(text: string): string | null {
  return text.length <= MAX_BARE_NAME_LENGTH && !LIST_CONTINUATION.test(text)
    ? readSubject(text)
    : null;
}

/** Returns the run-in heading that opens a block: "Debris removal: The cost of…". */
export function findRunInLabel({
  span,
  boldPrefix,
}: Pick<Block, "span" | "boldPrefix">): string | null {
  const boldText = boldPrefix?.text ?? "";
  const isBoldLabel =
    boldText.length > 2 &&
    boldText.length <= MAX_LABEL_LENGTH &&
    (LABEL_END.test(boldText) || TEXT_AFTER_LABEL.test(span.text.slice(boldText.length)));
  const plainLabel = (RUN_IN_LABEL.exec(span.text) ?? TITLE_CASE_LABEL.exec(span.text))?.[1];
  const label = isBoldLabel ? boldText : plainLabel;
  if (
    !label ||
    SENTENCE_WORD.test(label) ||
    isFullSentence(label) ||
    findSentenceRole(label) === "exclusion"
  )
    return null;
  return cleanLabel(label) || null;
}

/** Returns the term of a sentence in the form `"Baggage" means…`. */
export function findDefinedTerm(text: string): string | null {
  const match = DEFINITION_OPENING.exec(text);
  const term = match?.[1] ?? match?.[2];
  return term && !/^(?:This|That|It|Which|If|Please|You|For)\b/.test(term) ? term : null;
}

/** Returns the name in a row's header cell, without the notes that follow it. */
export function findRowLabel(cell: Span, boldPrefix: Span | null): string {
  const isPartlyBold =
    boldPrefix?.startOffset === cell.startOffset && boldPrefix.endOffset < cell.endOffset;
  const boldLabel = isPartlyBold ? findRunInLabel({ span: cell, boldPrefix }) : null;
  return cleanLabel((boldLabel ?? cell.text).replace(ROW_LABEL_NOTE, ""));
}
