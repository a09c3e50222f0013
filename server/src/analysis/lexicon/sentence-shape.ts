import { compileCues, normalizeCueText } from "./cue-text.ts";

const FINITE_VERB = compileCues([
  "is|are|was|were|am|will|shall|must|may|might|can|could|should|would|has|have|had|do|does|did",
  "applies|apply|means|includes|sets out|shows|explains|outlines|provides|allows|gives|depends|starts|ends|needs?(?= to)",
]);
/** A word after which a verb belongs to a subordinate clause: "costs that are…", "costs you have…". */
const SUBORDINATOR = compileCues([
  "(?<=. )(?:that|you|we|they|it)",
  "which|who|whose|whom|if|when|where|while|whilst|unless|because|whether|until|after|before|provided|what|as",
]);
const SENTENCE_OPENING =
  /^(?:we|the (?:most|maximum)|please|see|call|contact|read|refer|check|tell|let|make sure|remember|just|visit|ask|notify|ensure|keep|for (?:more|further|full|example))\b(?! (?:lenses|-?outs?|or)\b|-)/;
const MAIN_CLAUSE_AFTER_COMMA =
  /^(?:if|when|where|while|once|after|following|as|in|for|under|unless|to|with)\b.*?(?:, (?:then )?(?:you|it|this|there|they|the \w+|your \w+) (?:will|may|can|must|should|shall|is|are)|\bwe (?:will|may|can|reserve))\b/;
const NON_NOUN_OPENING =
  /^(?:if|whether|when|where|while|whilst|unless|until|because|that|which|who|what|how|why|this|these|those|there|it|we|you|they|our|under|in(?!-)|on(?!-)|at|by|to|for|from|of|as|with|without|within|after|before|during|and|or|but|not|no longer|only|also|up to|please|see|such|so|than|caused|arising|resulting|incurred|due|more|less|per|each|every|results?(?= (?:from|directly))|occurs?|arises?|relates?|refused|directly|whichever|otherwise|thereafter|however|including|provided)\b/;
const PARENTHESIS = /\([^()]*\)/g;

/** Tells a sentence ("Your premium may rise") from a list entry ("Costs that you have paid"). */
export function isFullSentence(text: string): boolean {
  const cueText = normalizeCueText(text).replace(PARENTHESIS, "");
  if (SENTENCE_OPENING.test(cueText) || MAIN_CLAUSE_AFTER_COMMA.test(cueText)) return true;
  const verbOffset = cueText.search(FINITE_VERB);
  return verbOffset >= 0 && !SUBORDINATOR.test(cueText.slice(0, verbOffset));
}

/** Returns true for words that can stand as the name of a thing: "Theft from a car". */
export function isNounPhrase(text: string): boolean {
  return !NON_NOUN_OPENING.test(text.toLowerCase().replace("(", "")) && !isFullSentence(text);
}
