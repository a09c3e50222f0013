import type { PolicyProfile, PolicySubtype, PolicyType } from "../../policy.types.ts";

const PRODUCT_LABELS: Record<PolicyType | PolicySubtype, string> = {
  home: "your home policy",
  contents: "your contents policy",
  car: "your car policy",
  travel: "your travel policy",
  health: "your health policy",
  life: "your life policy",
  liability: "your liability policy",
  pet: "your pet policy",
  other: "your policy",
  phone: "your phone policy",
  gadget: "your gadget policy",
  bicycle: "your bike policy",
  breakdown: "your breakdown policy",
  legal_expenses: "your legal expenses policy",
  home_emergency: "your home emergency policy",
};

/** Names a policy inside a sentence, in the shortest way that tells it from the others in scope. */
export function getPolicyLabel(profile: PolicyProfile, profilesInScope: PolicyProfile[]): string {
  const product = profile.subtype ?? profile.type;
  const similarProfiles = profilesInScope.filter(
    (other) =>
      other !== profile && (product === "other" || (other.subtype ?? other.type) === product),
  );
  if (similarProfiles.length === 0) return PRODUCT_LABELS[product];
  const needsInsurer =
    profile.insurer !== null && similarProfiles.some(({ name }) => name === profile.name);
  return `your “${profile.name}” policy${needsInsurer ? ` with ${profile.insurer}` : ""}`;
}
