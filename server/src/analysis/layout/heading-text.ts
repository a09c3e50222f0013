import type { ClauseRole } from "../extraction/clauses/clauses.types.ts";
import { findHeadingRole } from "../lexicon/heading-cues.ts";

/** The words of headings that say how their text applies but name no subject of their own. */
const GENERIC_WORDS = new Set(
  `a additional also am and any applicable applies apply applying are aren be but by can cannot
  claim claims condition conditions continued cover covered covers do does doesn don events exceptions excess
  excluded exclusion exclusions following for how in include included insurance insure insured is
  isn it limit limitations limits ll make most much not of on only our pay plan policy re relating
  restrictions section sections settle special specific sub that the there these things this to
  under us we what when which will won you your`.split(/\s+/),
);
const WORD = /[a-z]{2,}/g;
const SECTION_TITLE =
  /^(?:[Ss]ection|SECTION|Part|PART|Chapter|CHAPTER|Article|ARTICLE|Appendix|APPENDIX) (?:\d{1,2}[A-Za-z]?|[A-Z]\d?|[IVX]{1,4})\b/;

/** Returns the role of a heading such as "What is not covered", and null for one with a subject. */
export function findGenericRole(text: string): ClauseRole | null {
  const words = text.toLowerCase().match(WORD) ?? [];
  const isGeneric = words.every((word) => GENERIC_WORDS.has(word));
  return isGeneric ? findHeadingRole(text) : null;
}

/** True for "Section 4", "PART B" and the titles that start so. */
export function isSectionTitle(text: string): boolean {
  return SECTION_TITLE.test(text);
}
