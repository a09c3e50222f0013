import type { CategoryGroup } from "./categories.types.ts";

/** Circumstances that one kind of policy commonly excludes. */
export const CIRCUMSTANCE_CATEGORY_GROUPS: CategoryGroup[] = [
  {
    subject: "general",
    topic: "Health and conduct",
    products: ["travel", "health", "life", "pet", "other"],
    isCircumstance: true,
    rows: [
      [
        "pre_existing_conditions",
        "Pre-existing conditions",
        10,
        "pre existing, preexisting, pre existing medical condition, pre existing condition, existing medical condition, existing condition",
      ],
    ],
  },
  {
    subject: "general",
    topic: "Use of your home",
    products: ["home", "contents", "home_emergency"],
    isCircumstance: true,
    rows: [
      [
        "unoccupied_home",
        "When the home is empty",
        8,
        "unoccupied, unoccupancy, unfurnished, vacant, left empty, not lived in, not been lived in",
      ],
      [
        "let_home",
        "When the home is let",
        5,
        "lent or let, lent let, let or sub let, sublet, paying guests, home sharing, rented to others, rental to others, short term rental",
      ],
      [
        "building_work",
        "During building work",
        4,
        "building work, renovation, structural alteration, under construction, building alterations",
      ],
      [
        "pet_damage",
        "Damage by pets",
        6,
        "chewing, fouling, by domestic pets, by domestic animals, by pets, by your pets",
      ],
      [
        "tree_damage",
        "Tree roots and felling",
        4,
        "tree roots, tree felling, tree lopping, felling, lopping, roots of trees",
      ],
      [
        "sea_damage",
        "Damage by the sea",
        5,
        "actions of the sea, storm surge, high tide, coastal erosion",
      ],
      [
        "settlement",
        "Settling and shrinkage",
        4,
        "bedding down, shrinkage, settling shrinking, normal settlement, made up ground, thermal expansion",
      ],
      [
        "groundwater",
        "Rising groundwater",
        4,
        "water table, groundwater, ground water, hydrostatic, below the surface of the ground",
      ],
      ["open_windows", "Open doors or windows", 4, "open window, open door, left open"],
      [
        "power_failure",
        "Power cuts",
        3,
        "power failure, failure of power, power cut, electricity supplier, power supplier",
      ],
      [
        "shared_areas",
        "Shared areas of a building",
        4,
        "common property, common areas, communal areas, multi residency",
      ],
    ],
  },
  {
    subject: "general",
    topic: "Drivers and driving",
    products: ["car", "breakdown", "legal_expenses"],
    isCircumstance: true,
    rows: [
      [
        "unnamed_driver",
        "Drivers not on the policy",
        9,
        "not named, other than those named, unlisted driver, excluded driver, unauthorised driver, not listed as a driver, not a named driver, not insured to drive, not a listed driver",
      ],
      [
        "vehicle_unlocked",
        "Vehicle left unlocked",
        8,
        "unlocked, keys in, keys are left, keys unattended, in the ignition, engine running, left running",
      ],
      [
        "unlicensed_driver",
        "Driving without a licence",
        7,
        "unlicensed, valid driving licence, hold a driving licence, held a driving licence, valid licence, without a licence, not licensed, disqualified, effective driving licence",
      ],
      [
        "hire_use",
        "Carrying people or goods for pay",
        6,
        "hire or reward, hire and reward, ride sharing, rideshare, as a taxi, livery, fare paying, fare or reward, transportation network, courier, for a fee",
      ],
      [
        "unroadworthy_vehicle",
        "Unroadworthy or overloaded vehicle",
        6,
        "roadworthy, unroadworthy, unsafe condition, valid mot, overloaded, load greater",
      ],
      ["vehicle_modifications", "Modifications", 4, "modifications, custom options, non standard"],
      ["off_road", "Driving off-road", 3, "off road"],
      [
        "without_permission",
        "Taken without permission",
        5,
        "without your permission, without your consent, without permission, unauthorised use, reasonable belief",
      ],
      ["airside_use", "Driving at an airfield", 1, "airside, airfield, aerodrome"],
    ],
  },
  {
    subject: "general",
    topic: "Your trip",
    products: ["travel"],
    isCircumstance: true,
    rows: [
      [
        "travel_warning",
        "Travelling against official advice",
        8,
        "travel advice, travel warning, do not travel warning, not to travel, fcdo, advised against, essential travel, travel advisory, government advice, government warning, foreign commonwealth, foreign office, smartraveller",
      ],
      [
        "travel_against_medical_advice",
        "Travelling against medical advice",
        7,
        "against medical advice, against the advice of a medical, against the advice of a doctor, unfit to travel",
      ],
      [
        "treatment_trip",
        "Travelling to get treatment",
        5,
        "purpose of obtaining medical, intention of obtaining medical, intention of receiving medical, travelling to receive, medical tourism",
      ],
      ["motorcycling", "Motorbikes and mopeds", 5, "motorcycle, motorcycling, moped, quad bike"],
      [
        "disinclination",
        "Changing your mind",
        6,
        "disinclination, change your mind, change of mind, no longer want, not wanting to travel, decide not to travel, change of plans, not wishing to travel, changing plans, alter their plans",
      ],
      [
        "non_urgent_treatment",
        "Treatment that can wait",
        5,
        "reasonably wait, reasonably be delayed, delayed until your return, delayed reasonably, wait until you return",
      ],
      [
        "missing_travel_documents",
        "Missing passport or visa",
        5,
        "required passport, passport or visa, valid passport, necessary visa, required visa",
      ],
      ["missing_vaccinations", "Missing vaccinations", 3, "inoculations, recommended vaccinations"],
      ["strikes", "Strikes", 3, "strike or industrial action, industrial action"],
      [
        "late_check_in",
        "Checking in late",
        4,
        "failure to check in, not check in, sufficient time, enough time, late arrival at",
      ],
      [
        "checked_valuables",
        "Valuables in checked bags",
        6,
        "checked in luggage, checked in baggage, cargo hold, you check in",
      ],
      ["manual_work", "Manual work", 4, "manual work, manual labour"],
      [
        "travel_prohibition",
        "Government restrictions",
        3,
        "government prohibition, government regulation, border closure, travel restrictions",
      ],
    ],
  },
  {
    subject: "general",
    topic: "Wear, faults and care",
    products: ["home", "contents", "travel", "phone", "gadget", "bicycle", "car", "other"],
    isCircumstance: true,
    rows: [
      [
        "unreported_loss",
        "Loss not reported in time",
        6,
        "not reported, not been reported, fail to report, without a police report",
      ],
      [
        "unforced_theft",
        "Theft without a break-in",
        6,
        "forcible, force and violence, forced entry, violent entry",
      ],
      [
        "household_acts",
        "Acts of people you live with or let in",
        5,
        "by someone who lives, by anyone who lives, by a member of the household, by a member of your, lawfully on the premises, lawfully in your home, someone who enters your home, by a lodger",
      ],
      [
        "existing_damage",
        "Damage that was already there",
        6,
        "pre existing, existing damage, old damage, previous damage, previous loss or damage",
      ],
      ["fragile_items", "Fragile items", 3, "fragile, brittle"],
      [
        "equipment_in_use",
        "Sports gear while in use",
        3,
        "whilst in use, while in use, while being used",
      ],
    ],
  },
  {
    subject: "general",
    topic: "Harm to others",
    products: ["home", "contents", "travel", "liability", "bicycle", "car", "pet", "other"],
    isCircumstance: true,
    rows: [
      [
        "property_in_care",
        "Property in your care",
        3,
        "custody or control, care custody, in the care of, held in trust, physical or legal control, in your care",
      ],
      [
        "work_injuries",
        "Injuries at work",
        2,
        "workers compensation, workmen compensation, course of their employment, course of employment",
      ],
    ],
  },
  {
    subject: "general",
    topic: "Legal help",
    products: ["legal_expenses", "home", "contents", "car", "travel"],
    isCircumstance: true,
    rows: [
      [
        "poor_prospects",
        "Cases unlikely to succeed",
        5,
        "prospects of success, reasonable prospects, chance of success, reasonable settlement, likely to win",
      ],
    ],
  },
];

/** Circumstances that no policy covers, so that a heading which names one is never a benefit. */
export const UNINSURABLE_CATEGORY_IDS: ReadonlySet<string> = new Set([
  "wear_and_tear",
  "deliberate_acts",
  "illegal_acts",
  "waiting_period",
  "known_events",
  "loss_of_value",
]);
