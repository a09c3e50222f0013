const SYNTAX_CHARACTER_PATTERN = /[.*+?^${}()|[\]\\]/g;

/** Returns the source of a group that matches any of `literals`, trying the longest first. */
export function buildAlternation(literals: Iterable<string>): string {
  const escapedLiterals = [...literals]
    .sort((left, right) => right.length - left.length)
    .map((literal) => literal.replace(SYNTAX_CHARACTER_PATTERN, "\\$&"));
  return `(?:${escapedLiterals.join("|")})`;
}
