const CONTRACTION =
  /\b(?:won't|can't|cannot)|n't\b|'(?:ll|re|ve)\b|'s\b(?<=\b(?:what|there|that|it|who)'s)/g;
const CURLY_APOSTROPHE = /[’‘`]/g;

const EXPANSIONS: Record<string, string> = {
  "won't": "will not",
  "can't": "can not",
  cannot: "can not",
  "n't": " not",
  "'ll": " will",
  "'re": " are",
  "'ve": " have",
  "'s": " is",
};

/** Returns the form that cue patterns are written for: lower case, with contractions expanded. */
export function normalizeCueText(text: string): string {
  return text
    .toLowerCase()
    .replace(CURLY_APOSTROPHE, "'")
    .replace(CONTRACTION, (contraction) => EXPANSIONS[contraction] ?? contraction);
}

/** Compiles a table of regular expression sources into one pattern that matches whole words. */
export function compileCues(sources: string[], flags = ""): RegExp {
  return new RegExp(`\\b(?:${sources.join("|")})(?![a-z])`, flags);
}

/** Returns a case-insensitive pattern that matches wherever one of `patterns` does. */
export function joinPatterns(patterns: RegExp[], extraFlags = ""): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join("|"), `i${extraFlags}`);
}
