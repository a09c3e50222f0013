import type { CategoryGroup } from "./categories.types.ts";

const THEFT = "theft, stolen, robbery, pickpocket";
const DAMAGE =
  "accidental damage, accidentally damaged, damage, cracked screen, crack the screen, screen damage";
const LOSS = "accidental loss, lost, lose, loss";
const BREAKDOWN = "breakdown, breaks down, malfunction, mechanical failure, fault";

export const POSSESSION_CATEGORY_GROUPS: CategoryGroup[] = [
  {
    subject: "possessions",
    topic: "Away from home",
    products: ["home", "contents"],
    rows: [
      [
        "possessions_away",
        "Belongings away from home",
        7,
        "personal possessions, personal belongings, away from home, away from the home, away from your home, outside the home, outside your home, portable contents, portable valuables, anywhere in the world, worldwide, all risks, off premises, away from insured address, personal effects",
      ],
      [
        "contents_temporarily_removed",
        "Contents moved for a while",
        3,
        "temporarily removed, temporary removal, in storage, student",
      ],
      ["home_phones", "Mobile phones", 4, "mobile phone, cell phone, smartphone"],
      ["home_bicycles", "Bicycles", 4, "pedal cycle, bicycle, bike"],
      ["card_fraud", "Misuse of cards", 3, "credit card, fund transfer card, forgery"],
    ],
  },
  {
    subject: "device",
    topic: "Your phone",
    products: ["phone"],
    rows: [
      ["phone_theft", "Phone theft", 10, THEFT],
      ["phone_damage", "Damage to your phone", 10, DAMAGE],
      ["phone_loss", "Losing your phone", 8, LOSS],
      ["phone_breakdown", "Phone breakdown", 6, BREAKDOWN],
    ],
  },
  {
    subject: "device",
    topic: "Your gadgets",
    products: ["gadget"],
    rows: [
      ["gadget_theft", "Gadget theft", 10, THEFT],
      ["gadget_damage", "Damage to your gadget", 10, DAMAGE],
      ["gadget_loss", "Losing your gadget", 8, LOSS],
      ["gadget_breakdown", "Gadget breakdown", 6, BREAKDOWN],
    ],
  },
  {
    subject: "device",
    topic: "Extras",
    products: ["phone", "gadget"],
    rows: [
      ["device_liquid_damage", "Liquid damage", 6, "liquid damage, water damage"],
      [
        "device_unauthorised_use",
        "Unauthorised calls and data",
        4,
        "unauthorised calls, unauthorised use, unauthorized use, unauthorised usage, fraudulent use, network charges, e wallet",
      ],
      ["device_accessories", "Accessories", 3, "accessories"],
      ["device_abroad", "Cover abroad", 4, "worldwide, abroad, anywhere in the world"],
      ["device_data", "Data and apps", 3, "loss of data, software, downloads, apps"],
    ],
  },
  {
    subject: "bicycle",
    topic: "Your bike",
    products: ["bicycle"],
    rows: [
      ["bicycle_theft", "Bike theft", 10, THEFT],
      [
        "bicycle_damage",
        "Damage to your bike",
        9,
        "accidental damage, accidentally damaged, malicious damage, vandalism, crash",
      ],
      ["bicycle_accessories", "Accessories and kit", 4, "accessories, helmet, clothing"],
      ["bicycle_hire", "Replacement bike hire", 4, "cycle hire, bike hire, bicycle hire"],
      ["bicycle_rescue", "Roadside rescue", 3, "cycle rescue, roadside, cycle breakdown"],
      ["bicycle_abroad", "Cover abroad", 4, "worldwide, abroad, european"],
      ["bicycle_family", "Family members", 3, "family"],
    ],
  },
  {
    subject: "general",
    topic: "Your bike",
    products: ["bicycle"],
    isCircumstance: true,
    rows: [
      [
        "bicycle_security",
        "Bike not locked as required",
        9,
        "security requirements, approved lock, immovable object",
      ],
    ],
  },
];
