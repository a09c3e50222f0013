const FIRST_PERSON =
  /\bwe['’](?:ll|re|ve)\b|\bwe((?: (?:also|only|then|still|always|never|first|\w+ly))?) ([\w'’]+)|\b(?:we|us|ours?)\b/g;
const THIRD_PERSON_PLURAL = /\b(?:they|them|their)\b/;
/** Modal and past forms, which are the same after "we" and "the insurer". */
const INVARIANT_VERB =
  /^(?:(?:will|wo|shall|may|might|ca|can|cannot|must|would|could|should|did|had)(?:n['’]t)?|paid|sent|made|gave|told|\w+[^e]ed|agreed)$/;

const CONSONANT_Y_ENDING = /(?<![aeou])y$/;
const SIBILANT_ENDING = /(?:ss|sh|ch|x)$/;

const IRREGULAR_VERBS: Record<string, string> = {
  are: "is",
  "aren't": "isn't",
  were: "was",
  have: "has",
  "haven't": "hasn't",
  do: "does",
  "don't": "doesn't",
};

/** Each pronoun with its noun form and its plural form. */
const PRONOUNS: Record<string, [noun: string, plural: string]> = {
  we: ["the insurer", "they"],
  "we'll": ["the insurer will", "they'll"],
  "we're": ["the insurer is", "they're"],
  "we've": ["the insurer has", "they've"],
  us: ["the insurer", "them"],
  our: ["the insurer's", "their"],
  ours: ["the insurer's", "theirs"],
};

function conjugateVerb(verb: string): string {
  if (INVARIANT_VERB.test(verb)) return verb;
  return (
    IRREGULAR_VERBS[verb.replace("’", "'")] ??
    `${verb.replace(CONSONANT_Y_ENDING, "ie").replace(SIBILANT_ENDING, "$&e")}s`
  );
}

/** Turns the insurer's lower-case "we" into "the insurer", and into "they" after that where it is unambiguous. */
export function convertToThirdPerson(text: string): string {
  const isPluralTaken = THIRD_PERSON_PLURAL.test(text);
  let isInsurerNamed = false;
  return text.replace(FIRST_PERSON, (match, adverb?: string, verb?: string) => {
    const usesPlural = isInsurerNamed && !isPluralTaken;
    isInsurerNamed = true;
    if (verb)
      return usesPlural ? `they${adverb} ${verb}` : `the insurer${adverb} ${conjugateVerb(verb)}`;
    return PRONOUNS[match.replace("’", "'")]?.[usesPlural ? 1 : 0] ?? match;
  });
}
