import { createTextLine, type TextLine } from "./text-line.ts";

const NON_LATIN_TEXT = /[\u0400-\u1CFF\u2E80-\uD7AF]/;
const ENGLISH_WORD = /[a-z]{2}|[A-Z]{4}/;

interface BilingualLines {
  english: TextLine[];
  translations: TextLine[];
}

/**
 * Separates the text in non-Latin scripts from the English of a bilingual page. On a mixed line
 * the English stands before the translation, or else after it.
 */
export function separateTranslations(lines: TextLine[]): BilingualLines {
  const english: TextLine[] = [];
  const translations: TextLine[] = [];
  for (const line of lines) {
    if (!NON_LATIN_TEXT.test(line.text)) {
      english.push(line);
      continue;
    }
    const isNonLatin = line.words.map((word) => NON_LATIN_TEXT.test(word.text));
    const englishWords = [
      line.words.slice(0, isNonLatin.indexOf(true)),
      line.words.slice(isNonLatin.lastIndexOf(true) + 1),
    ].find((words) => words.some((word) => ENGLISH_WORD.test(word.text)));
    if (englishWords) {
      english.push(createTextLine(englishWords, line.marker));
      translations.push(createTextLine(line.words.filter((word) => !englishWords.includes(word))));
    } else {
      translations.push(line);
    }
  }
  return { english, translations };
}
