/** Words that say nothing about what is or isn't covered. */
export const FORMULAIC_WORDS: ReadonlySet<string> = new Set(
  `a above accident accordance additional against all also amount amounts an and any anything applicable
  applies apply are arise arises arising as associated at attributable be because being below benefit benefits
  but by can case cases cause caused causes certain charges circumstances claim claims company
  connected connection consequence contributed cost costs cover coverage coverages covered covers
  damage damaged definition described destruction direct directly do does due during each either endorsement
  event events exception exceptions exclude excluded excludes excluding exclusion exclusions expense
  expenses extension extensions extra fees first following follows for from happening has have however if in include
  included includes including incurred indirectly insurance insure insured insurer insurers is it items
  liability liable like limit limits listed loss losses maximum more most no none not occasioned of on
  one only optional or other our out paid pay payable payment per period physical policy provide
  provided reasons reimburse relate related relates relating respect result resulting results schedule section
  sections shall shown specified stated such than that the there these things this through to total under underwriters
  up us we what when where which while will with wording you your`.split(/\s+/),
);

const WORD = /[a-z][a-z']*/g;
const CONTRACTION_ENDING = /'(?:t|ll|re|ve)$/;

/** Counts the words that say what is or isn't covered. */
export function countContentWords(text: string): number {
  const words = text.toLowerCase().replaceAll("’", "'").match(WORD) ?? [];
  return words.filter(
    (word) => word.length > 2 && !FORMULAIC_WORDS.has(word) && !CONTRACTION_ENDING.test(word),
  ).length;
}
