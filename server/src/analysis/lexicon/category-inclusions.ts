export type Peril = "theft" | "loss" | "damage";

/** How cover for belongings names each peril. Matched on stems. */
export const PERIL_PHRASES: { value: Peril; phrases: string[] }[] = [
  // Insurers' stock phrase "loss or damage" takes in theft.
  {
    value: "theft",
    phrases: ["theft", "stolen", "robbery", "loss or damage", "loss of or damage"],
  },
  { value: "loss", phrases: ["loss", "lost", "lose"] },
  { value: "damage", phrases: ["damage", "breakage"] },
];

interface CategoryInclusion {
  /** The wider categories that also give this cover, most specific first. */
  includedBy: string[];
  /** Wider cover that names its perils includes this category only if it names this one. */
  peril?: Peril;
}

const PHONE_COVER = ["home_phones", "travel_gadgets", "possessions_away"];
const GADGET_COVER = ["travel_gadgets", "possessions_away"];

function includeAll(widerId: string, categoryIds: string[]): Record<string, CategoryInclusion> {
  return Object.fromEntries(categoryIds.map((id) => [id, { includedBy: [widerId] }]));
}

/** Keyed by the identifier of the narrower category. */
export const CATEGORY_INCLUSIONS: Record<string, CategoryInclusion> = {
  phone_theft: { includedBy: ["gadget_theft", ...PHONE_COVER], peril: "theft" },
  phone_loss: { includedBy: ["gadget_loss", ...PHONE_COVER], peril: "loss" },
  phone_damage: { includedBy: ["gadget_damage", ...PHONE_COVER], peril: "damage" },
  phone_breakdown: { includedBy: ["gadget_breakdown"] },
  gadget_theft: { includedBy: GADGET_COVER, peril: "theft" },
  gadget_loss: { includedBy: GADGET_COVER, peril: "loss" },
  gadget_damage: { includedBy: GADGET_COVER, peril: "damage" },
  device_liquid_damage: { includedBy: PHONE_COVER, peril: "damage" },
  device_accessories: { includedBy: PHONE_COVER },
  bicycle_theft: { includedBy: ["home_bicycles"], peril: "theft" },
  bicycle_damage: { includedBy: ["home_bicycles"], peril: "damage" },
  travel_gadgets: { includedBy: ["home_phones", "possessions_away"] },
  ...includeAll("possessions_away", ["baggage", "travel_valuables"]),
  ...includeAll("buildings", ["buildings_fire", "buildings_lightning", "buildings_storm"]),
  ...includeAll("contents", [
    "contents_fire",
    "contents_lightning",
    "contents_storm",
    "contents_theft",
  ]),
  ...includeAll("home_emergency", [
    "emergency_heating",
    "emergency_plumbing",
    "emergency_electrics",
  ]),
  ...includeAll("motor_liability", ["motor_injury_liability", "motor_property_liability"]),
  ...includeAll("vehicle_non_collision", [
    "vehicle_theft",
    "vehicle_fire",
    "vehicle_weather",
    "vehicle_vandalism",
  ]),
  ...includeAll("motor_legal_expenses", ["uninsured_loss_recovery", "injury_claims"]),
};
