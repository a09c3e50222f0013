import { sliceSpan } from "../../layout/spans.ts";
import { MAX_QUOTE_LENGTH, type Span } from "../../quote.types.ts";

/** The space after a sentence, but not after an abbreviation, an initial, a list number or a bare "Yes". */
const SENTENCE_END =
  / (?=[A-Z“"‘])(?<=[.!?][”"’)]? )(?<!\b(?:e\.g|i\.e|eg|ie|etc|[Nn]o|^Yes|Mrs?|Ms|Dr|St|Co|Inc|Ltd|Rs|approx|incl|max|vs|[ap]\.m|[A-Za-z]|^\d+)\. )/;
/** The space before a turn to the opposite promise inside one sentence. */
const PROMISE_TURN = / (?=(?:but|however),? we (?:will not|won['’]t|do not|don['’]t) )(?<=[,;] )/;
const SENTENCE_BOUNDARY = new RegExp(`${SENTENCE_END.source}|${PROMISE_TURN.source}`);

const PHRASE_SEPARATORS = ["; ", ": ", ", ", " "];
const MIN_PART_LENGTH = MAX_QUOTE_LENGTH / 3;

function splitLongSentence(sentence: Span): Span[] {
  if (sentence.text.length <= MAX_QUOTE_LENGTH) return [sentence];
  const separatorEnds = PHRASE_SEPARATORS.map(
    (separator) => sentence.text.lastIndexOf(separator, MAX_QUOTE_LENGTH - 1) + separator.length,
  );
  const restOffset = separatorEnds.find((offset) => offset >= MIN_PART_LENGTH);
  return [
    sliceSpan(sentence, 0, restOffset ? restOffset - 1 : MAX_QUOTE_LENGTH),
    ...splitLongSentence(sliceSpan(sentence, restOffset ?? MAX_QUOTE_LENGTH, sentence.text.length)),
  ];
}

export interface Sentence {
  span: Span;
  /** True for the later parts of a sentence that is longer than a quote may be. */
  isContinuation: boolean;
}

export function splitSentenceTexts(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

export function splitSentences(span: Span): Sentence[] {
  let offset = 0;
  return splitSentenceTexts(span.text).flatMap((text) => {
    const sentence = sliceSpan(span, offset, offset + text.length);
    offset += text.length + 1;
    return splitLongSentence(sentence).map((part, index) => ({
      span: part,
      isContinuation: index > 0,
    }));
  });
}
