import { createTextLine, type TextLine } from "./text-line.ts";

const NON_LATIN_TEXT = /[\u0400-\u1CFF\u2E80-\uD7AF\uFF00-\uFFEF]/;
const LATIN_WORD = /[A-Za-z]{2}/;

/**
 * Separates the text in non-Latin scripts from the English of a bilingual page. On a mixed line,
 * the translation runs from the first non-Latin word to the end.
 */
export function separateTranslations(lines: TextLine[]): {
  english: TextLine[];
  translations: TextLine[];
} {
  const english: TextLine[] = [];
  const translations: TextLine[] = [];
  for (const line of lines) {
    if (!NON_LATIN_TEXT.test(line.text)) {
      english.push(line);
      continue;
    }
    const splitIndex = line.words.findIndex((word) => NON_LATIN_TEXT.test(word.text));
    const englishWords = line.words.slice(0, splitIndex);
    if (englishWords.some((word) => LATIN_WORD.test(word.text))) {
      english.push(createTextLine(englishWords, line.marker));
      translations.push(createTextLine(line.words.slice(splitIndex)));
    } else {
      translations.push(line);
    }
  }
  return { english, translations };
}
