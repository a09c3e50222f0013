const LOWERCASE_START = /^["“‘'(]?\p{Ll}/u;
const LEADING_LABEL = /^\p{Lu}[\p{L}/()'. ]{1,30}:/u;
const LEADING_LIMIT = /^(?:up to|max(?:imum|\.)?) \D{0,4}\d/i;
const SENTENCE_END = /[.!?:;]["”’')\]*]*$/;
const LIST_ITEM_END = /[;,] (?:and|or|and\/or)$/;
const OPEN_ENDING =
  /(?:[,&/]|\p{L}-|(?:^| )(?:a|an|and|any|are|as|at|by|for|from|if|in|is|of|on|or|our|per|than|that|the|to|under|with|your))$/u;
const MONEY = /[$£€¥₹] ?\d|\d ?€|\b(?:R|RM|Rs\.?|USD|EUR|GBP|AUD|HKD|NZD|SGD|CAD) ?\d/;
/** Some forms print the label's colon at the start of the value. */
const VALUE_START = /^(?:up to |max(?:imum|\.)? )?[(+-]?\d|^: /i;
const VALUE_WORD =
  /^(?:yes|no|nil|none|n\/a|off|on|unlimited|optional|(?:not )?(?:incl(?:uded|\.)?|covered|insured|applicable|available|selected)|excluded|no (?:cover(?:age)?|charge|limit|excess)|[-–—]+)[.*^#†]*$/i;
const IDENTIFIER = /^[A-Z/-]{1,8} ?\d{4}\S*$/;
const REFERENCE = /^(?:See|As (?:per|shown|stated)|Refer to)\b/;
const MAX_VALUE_WORD_COUNT = 8;

export function startsInLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

/** True for "Policy number: 1234". */
export function startsWithLabel(text: string): boolean {
  return LEADING_LABEL.test(text);
}

/** True for "up to $40 a day". */
export function startsWithLimit(text: string): boolean {
  return LEADING_LIMIT.test(text);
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
  return (
    countWords(text) <= MAX_VALUE_WORD_COUNT &&
    [VALUE_WORD, VALUE_START, MONEY, IDENTIFIER, REFERENCE].some((pattern) => pattern.test(text))
  );
}

export function countWords(text: string): number {
  let count = text === "" ? 0 : 1;
  for (let index = text.indexOf(" "); index !== -1; index = text.indexOf(" ", index + 1)) count++;
  return count;
}

export function isUppercase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}
