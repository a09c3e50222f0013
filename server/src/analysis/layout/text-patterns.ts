const LOWERCASE_START = /^["“‘'(]?\p{Ll}/u;
const SENTENCE_END = /[.!?:;]["”’')\]*]*$/;
const LIST_ITEM_END = /[;,] (?:and|or|and\/or)$/;
const OPEN_ENDING =
  /(?:[,&/]|\p{L}-|(?:^| )(?:a|an|and|any|are|as|at|by|for|from|if|in|is|of|on|or|our|per|than|that|the|to|under|with|your))$/u;
const MONEY = /[$£€¥₹] ?\d|\d ?€|\b(?:R|RM|USD|EUR|GBP|AUD|HKD|NZD|SGD|CAD) ?\d/;
const NUMERIC_START = /^(?:up to |max(?:imum|\.)? )?[(+-]?\d/i;
const VALUE_WORD =
  /^(?:yes|no|nil|none|n\/a|off|on|unlimited|optional|(?:not )?(?:incl(?:uded|\.)?|covered|insured|applicable|available|selected)|excluded|no (?:cover(?:age)?|charge|limit|excess)|[-–—]+)[.*^#†]*$/i;
const MAX_VALUE_WORD_COUNT = 8;

export function startsInLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

/** True after closing punctuation, including the "; or" that ends a list item. */
export function endsSentence(text: string): boolean {
  const ending = text.slice(-10);
  return SENTENCE_END.test(ending) || LIST_ITEM_END.test(ending);
}

/** True when `text` stops at a comma, a hyphen or a function word, so that more must follow. */
export function endsMidPhrase(text: string): boolean {
  const ending = text.slice(-10);
  return OPEN_ENDING.test(ending) && !LIST_ITEM_END.test(ending);
}

export function containsMoney(text: string): boolean {
  return MONEY.test(text);
}

/** True for what a table states about a row: a short amount, number, date or yes/no answer. */
export function isValueText(text: string): boolean {
  if (VALUE_WORD.test(text)) return true;
  return (NUMERIC_START.test(text) || MONEY.test(text)) && countWords(text) <= MAX_VALUE_WORD_COUNT;
}

export function countWords(text: string): number {
  return text === "" ? 0 : text.split(" ").length;
}

export function isUppercase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}
