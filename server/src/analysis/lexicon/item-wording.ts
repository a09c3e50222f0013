/** Patterns that show where a statement can be cut, and which of its parts must be kept. */
import { joinPatterns } from "./cue-text.ts";

/** Where a title can end without changing what it says: examples, exceptions and new sentences. */
export const SOFT_BOUNDARY =
  /[.;:](?: |$)| [–—-] |(?<!\b(?:not|is|are|that's)),? (?:including|such as|for example|for instance|like|e\.?g\b|i\.?e\b|whether|unless|except|excluding|apart from|with the exception|but|however|even (?:if|when|though)|regardless|provided that|as long as|subject to|up to|of any (?:kind|nature|description)|howsoever|as (?:shown|stated|set out|specified|defined|described))\b|, other than\b/i;

/** Where a clause that narrows the words before it starts. */
export const CLAUSE_BOUNDARY =
  /:|,? (?:(?:(?:in|for|to|with|from|of|by|on|under|at) )?(?:which|whom)|if|when|whenever|where|while|whilst|that|who|whose|because|after|before|until|following|(?:(?:directly|or|indirectly|necessarily|reasonably|not|being|\w+ly) )*(?:caused|arising|resulting|incurred|relating|related|sustained|received|contained|occurring|belonging|provided|required|deemed|considered|carried out|made|used|owned)|due to|as a result|in respect of|in connection|in relation|in the event|other than|not|is|are|was|were|has|have|will|shall|must|may|can|does|do|(?<!\b(?:by|to|for|with|from|of|against|or|and) )(?:you|we))\b(?!-)/i;

export const PREPOSITION_BOUNDARY =
  /(?<!ed|ing|able|ly|\b(?:or|and|left|out|up|not|than|due|prior|made|taken|driven|kept|held|paid|lost|stolen)),? (?:or |and )?(?:for|from|by|in|on|at|with|without|within|under|during|outside|between)\b(?!-)/gi;

/** Where the purpose or the condition of a benefit starts. */
export const PURPOSE_BOUNDARY =
  /,? (?:if|when|while|that|which|following|caused|to (?:relieve|recover|cover|pay|help|get|replace|repair|enable|defend|pursue))\b/;

/** Where a phrase can be cut as a last resort. */
export const WEAK_BOUNDARY = /,| (?:or|and|and\/or|to|of) /g;

/** Words that make an exception to, or set a condition on, what precedes them. */
export const QUALIFIER =
  /\b(?:unless|except|other than|excluding|apart from|but (?:not(?! limited)|only)|provided that|providing(?= (?:that|this|you|it|the)\b)|as long as|only (?:if|when|where)|however|does not apply)\b/i;

/** An exclusion inside a statement of cover, up to the end of its sentence or parenthesis. */
export const INLINE_EXCLUSION =
  /(?<=\()(?:but not|(?:but )?exclud(?:ing|es)) [^()]{8,}|\b(?:but not(?! limited| exceed| more| beyond)|(?:but )?excluding) (?:[^.;()]|\([^()]*\)){8,}(?=[.;]|$)/i;

/** Words that can't end a title. */
export const DANGLING_ENDING =
  /(?:[\s,;:(./–—-]|\b(?:a|an|the|any|all|and|or|of|to|for|by|in|on|at|with|from|as|is|are|was|were|be|been|being|has|have|had|your|our|their|its|that|which|if|not|directly|indirectly|either|both|such|following|will|may|must|only|than|other|between|so|we|\w+n't)){1,24}$/i;

/** A company registration, a web address, an issue date, a masthead or a form code. */
export const IMPRINT = joinPatterns([
  /\bregistered (?:in (?:england|scotland|ireland)|office|no)\b/,
  /^\S+\.(?:com|co\.\w\w)\S*$/,
  /^\w+ 20\d\d$/,
  /\b(?:is|and) regulated by the\b/,
  /^(?:product|company):/,
  /^\S*\d{4}\S* /,
  /^(?:\S+ ){1,4}(?<!\b(?:is|are|be) )(?:limited|ltd|plc|inc)\.?$/,
]);

/** A statement that only points to another part of the document, or is its imprint. */
export const CROSS_REFERENCE = joinPatterns([
  /^(?:please )?(?:see|refer|read|check)\b/,
  /\b(?:anything|exclusions?) (?:mentioned|listed|shown|set out|described|specified|contained)\b/,
  /\bgeneral (?:exclusions?|exceptions?|conditions)\b/,
  /^(?:this|the) (?:section|pds|document|booklet|table|part) (?:below )?(?:sets out|outlines|explains|shows|describes|tells)/,
  /^(?:this )?section (?:\w+ )?is (?:divided|split)/,
  /^(?:otherwise )?excluded (?:under|elsewhere)/,
  IMPRINT,
]);
