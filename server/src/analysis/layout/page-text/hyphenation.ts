import type { ParsedPage } from "../../parsing/parsing.types.ts";

const BROKEN_WORD = /\p{L}[-‐\u00AD]$/u;
const WORD_REMAINDER = /^(?!(?:and|or|to)$)\p{Ll}/u;
const OUTER_PUNCTUATION = /^\P{L}+|\P{L}+$/gu;
const HYPHENATED_PREFIXES = new Set(["non", "self", "multi", "semi"]);
const MIN_COMPOUND_PART_LENGTH = 3;

/** Returns the form of `firstPart` that joins `secondPart` directly, or null when they are two words. */
export type HyphenResolver = (firstPart: string, secondPart: string) => string | null;

/** Uses the document's own spelling to tell "acci-/dental" from "pre-/existing". */
export function createHyphenResolver(pages: ParsedPage[]): HyphenResolver {
  let vocabulary: Set<string> | undefined;
  return (firstPart, secondPart) => {
    if (!BROKEN_WORD.test(firstPart) || !WORD_REMAINDER.test(secondPart)) return null;
    vocabulary ??= collectVocabulary(pages);
    const isHyphenated = isCompound(
      normalizeWord(firstPart),
      normalizeWord(secondPart),
      vocabulary,
    );
    return firstPart.slice(0, -1) + (isHyphenated ? "-" : "");
  };
}

function isCompound(first: string, second: string, vocabulary: Set<string>): boolean {
  if (vocabulary.has(first + second)) return false;
  if (vocabulary.has(`${first}-${second}`) || HYPHENATED_PREFIXES.has(first)) return true;
  if (first.includes("-") || second.includes("-")) return true;
  return [first, second].every(
    (part) => part.length >= MIN_COMPOUND_PART_LENGTH && vocabulary.has(part),
  );
}

/** Leaves out the two parts of each broken word. */
function collectVocabulary(pages: ParsedPage[]): Set<string> {
  const spellings = new Set<string>();
  for (const { words } of pages) {
    let isRemainder = false;
    for (const { text } of words) {
      const isBroken = BROKEN_WORD.test(text);
      if (!isBroken && !isRemainder) spellings.add(text);
      isRemainder = isBroken;
    }
  }
  return new Set([...spellings].map(normalizeWord));
}

function normalizeWord(text: string): string {
  return text.replace(OUTER_PUNCTUATION, "").toLowerCase();
}
