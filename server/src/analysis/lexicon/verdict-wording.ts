/** Introduces an exception to an exclusion. */
export const EXCEPTION =
  /\b(?:unless|except|with the exception of|apart from|other than as|however|does not apply (?:to|if|when|where)|but we (?:will|do) (?!not)|(?:al)?though we|providing|provided that|(?:is|are) covered (?:while|if|when)|covered but)\b/gi;

/** An exception that grants cover, or depends on a qualification or purchase that a story leaves out. */
export const OPEN_EXCEPTION =
  /\b(?:we do cover|(?:is|are) covered while|you hold|licen[cs]ed?|instructor|helmet|additional premium|schedule|purchased|as (?:specifically )?(?:covered|provided)|(?:agreed|accepted) (?:by us|in writing))\b/i;

/** Limits an exclusion to the start of the policy. */
export const INITIAL_PERIOD =
  /\b(?:(?:within|for|in|during) the first(?! instance| place)|within \d+ (?:days|months|years?) (?:of|from))\b/i;

/** Matches the text before a mention when the clause carves that mention out of what it grants. */
export const CARVE_OUT_PREFIX =
  /\b(?:except(?: for)?|excluding|but not(?! limited)|other than|do(?:es)? not (?:include|apply)|is not considered|has(?: not|n['’]t) been)\b[^().;]*$|\(not [^()]*$/i;

/** Matches the text after a mention when the same sentence restricts it. */
export const RESTRICTING_SUFFIX = /^[^.;]*\b(?:if|when|whenever|while|whilst|where|without)\b/i;

/** Matches the text after a mention when it goes on to name a cause. */
export const CAUSE_SUFFIX = /^ (?:caused by|due to|(?:resulting|arising) from|as a result of)\b/i;

/** Introduces the only causes that a cover clause pays for. */
export const CAUSE_LEAD_IN = /\b(?:caused by|because of|due to)\b/i;

/** An exclusion for want of a document, or one that the policyholder opts into. */
export const PROCEDURAL_CONDITION =
  /\b(?:not supported by|(?:report|certificate|receipts?) (?:is|are) not|(?:if|where) you have (?:elected|chosen))\b/i;

/** The condition that opens a sentence, up to its comma. */
export const OPENING_CONDITION = /^If [^,.]*,/;

/** Matches the text before a mention when that mention is the damaged thing. */
export const DAMAGED_OBJECT_PREFIX = /\b(?:damage|loss) to (?:\w+ )?$/i;

/** A lead-in whose list says when it applies, as opposed to one that lists examples. */
export const RESTRICTING_LEAD_IN = /(?<!\b(?:means|includes?|including|limited to|such as)):$/;

/** The end of a sentence whose start, and with it the condition, is in another clause. */
export const SENTENCE_TAIL = /^(?:or|and) /;

export const ENTRY_SEPARATOR = /[,;:.()]\s|\sor\s|\sand\s/g;

/** A negation before the first comma or full stop. */
export const NEGATIVE_OPENING = /^[^,.]*(?:\b(?:no|not)|n['’]t)\b/i;

export const CONDITION_WORDING =
  /\b(?:if|when|where|while|unless|except|exclud\w+|provided|providing|as long as|subject to|only|must|may|but|other than|more than|within)\b|:$/i;
