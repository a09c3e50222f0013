import type { Clause, ClauseRole } from "./clauses.types.ts";

const CONDITIONAL_OPENING = /^(?:if|when|where|in the event)\b/i;
const WHOLE_BENEFIT =
  /\bthis (?:is an? )?(?:optional )?(?:section|cover|benefit|option|extension|extra)\b|^\(?only\b/i;

/** In "If your car is: • stolen • burnt / we will pay…", the lead-in and its list state cover too. */
export function resolveConditionalLeadIns(clauses: Clause[]): Clause[] {
  const resolvedRoles = new Map<number, ClauseRole>();
  for (const { index, role, quote } of clauses) {
    if (role !== "other" || !CONDITIONAL_OPENING.test(quote.text)) continue;
    let endIndex = index + 1;
    while ((clauses[endIndex]?.parentIndex ?? -1) >= index) endIndex += 1;
    const conclusion = clauses[endIndex];
    if (
      endIndex === index + 1 ||
      conclusion?.role !== "cover" ||
      CONDITIONAL_OPENING.test(conclusion.quote.text)
    )
      continue;
    if (conclusion.sectionIndex !== clauses[index]?.sectionIndex) continue;
    for (let member = index; member < endIndex; member += 1)
      resolvedRoles.set(member, conclusion.role);
  }
  return clauses.map((clause) => {
    const role = resolvedRoles.get(clause.index);
    return role && clause.role === "other" ? { ...clause, role, roleSource: "lead_in" } : clause;
  });
}

/** "This section applies only if shown in your schedule" makes its whole benefit optional. */
export function markOptionalSections(clauses: Clause[]): Clause[] {
  const getBenefit = ({ sectionIndex, subject }: Clause): string => `${sectionIndex} ${subject}`;
  const optionalBenefits = new Set(
    clauses
      .filter(
        ({ isOptional, subject, quote }) => isOptional && subject && WHOLE_BENEFIT.test(quote.text),
      )
      .map(getBenefit),
  );
  return clauses.map((clause) =>
    optionalBenefits.has(getBenefit(clause)) ? { ...clause, isOptional: true } : clause,
  );
}
