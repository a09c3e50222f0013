import { buildAlternation } from "../regular-expressions.ts";

const PROPER_NOUNS =
  `Africa, Alzheimer, America, Antarctica, Asia, Australia, Australian, Bali, Belarus, Canada,
  Caribbean, Channel Islands, China, Chinese, Christmas, Creutzfeldt-Jakob, Crohn, Cuba, Cyprus,
  England, Europe, European, European Union, France, Great Britain, Hodgkin, Hong Kong, India, Indonesia, Iran,
  Ireland, Isle of Man, Japan, Macau, Malaysia, Medicaid, Medicare, Mexico, New Zealand,
  North Korea, Northern Ireland, Parkinson, Russia, Scotland, Singapore, South Africa, Spain, Syria,
  Ukraine, United Kingdom, United States, Wales`.split(/,\s+/);

const SPELLINGS = new Map(PROPER_NOUNS.map((noun) => [noun.toLowerCase(), noun]));
const PROPER_NOUN = new RegExp(`\\b${buildAlternation(SPELLINGS.keys())}\\b`, "g");

/** Restores the capitals of the places and names that policies mention. */
export function restoreProperNouns(text: string): string {
  return text.replace(PROPER_NOUN, (noun) => SPELLINGS.get(noun) ?? noun);
}
