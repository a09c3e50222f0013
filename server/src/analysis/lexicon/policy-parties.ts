/** Regular expression sources for the subjects of a policy's promises. */

const NAME_WORD =
  "(?!(?:you|your|the|an?|any|no|nor|nothing|neither|this|that|our|it|they|we|who|what|when|then|how|which|if|in|under|medicare)\\b)[a-z&]+";
/** A name that opens a promise, as in "Northlark will pay". */
const INSURER_NAME = `^(?: ?${NAME_WORD}\\b){1,3}(?= (?:will|shall) (?:not )?(?:pay|cover|reimburse|indemnify|be liable))`;

export const INSURER_IN_THIRD_PERSON = `(?:(?:the|your) (?:company|insurers?|underwriters?|society)\\b(?!['’])|^(?:insurers?|underwriters)\\b|${INSURER_NAME})`;

export const INSURER = `(?:we|${INSURER_IN_THIRD_PERSON})`;

/** "This policy", "your buildings cover", "the indemnity". */
export const CONTRACT =
  "(?:this|the|your|our) (?:[\\w-]+ ){0,3}?(?:policy|insurance|section|plan|contract|cover|coverage|benefit|extension|option|indemnity|rider|endorsement|peril)";
