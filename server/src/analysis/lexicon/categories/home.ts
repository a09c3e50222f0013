import type { CategoryGroup } from "./categories.types.ts";

const FIRE = "fire, fire smoke, bushfire, wildfire, fire and explosion, fire or lightning";
const STORM = "storm, windstorm, hail, cyclone, typhoon, hurricane, tornado, rainwater";
const FLOOD = "flood, surface water, flash flood";
const THEFT =
  "theft, stolen, stealing, burglary, robbery, housebreaking, attempted theft, attempted stealing";
const WATER =
  "escape of water, escape of liquid, water escaping, water leaking, burst pipe, water damage, bursting, discharge or overflow of water, water or oil leaking, leaking water, water leak, leaks";
const OIL =
  "heating fuel leaking, escape of fuel, escape of oil, leakage of oil, oil leaking, oil escaping, oil leak";
const VANDALISM =
  "vandalism, vandals, malicious damage, malicious acts, malicious mischief, malicious people, malicious persons";
const RIOT = "riot, civil commotion, civil unrest, labour disturbance";
const IMPACT =
  "impact, collision, falling objects, falling trees, falling aerials, falling branches";
const EARTHQUAKE = "earthquake, tsunami, volcanic eruption, earth movement";
const SUBSIDENCE = "subsidence, heave, ground heave, landslip, landslide, sinkhole";
const ACCIDENTAL_DAMAGE = "accidental damage, accidental loss, accidentally damaged";

export const HOME_CATEGORY_GROUPS: CategoryGroup[] = [
  {
    subject: "building",
    topic: "Buildings",
    products: ["home"],
    rows: [
      [
        "buildings",
        "Your buildings",
        10,
        "buildings, dwelling, structure of your home, rebuild, home building",
      ],
      ["buildings_fire", "Fire", 9, FIRE],
      ["buildings_storm", "Storm", 8, STORM],
      ["buildings_flood", "Flood", 8, FLOOD],
      ["buildings_water", "Water leaks", 8, WATER],
      ["buildings_subsidence", "Subsidence", 7, SUBSIDENCE],
      ["buildings_theft", "Theft damage", 6, THEFT],
      ["buildings_accidental_damage", "Accidental damage", 7, ACCIDENTAL_DAMAGE],
      ["buildings_earthquake", "Earthquake", 6, EARTHQUAKE],
      ["buildings_explosion", "Explosion", 5, "explosion"],
      ["buildings_lightning", "Lightning", 5, "lightning, thunderbolt"],
      ["buildings_vandalism", "Vandalism", 5, VANDALISM],
      ["buildings_impact", "Impact damage", 4, IMPACT],
      ["buildings_oil", "Oil leaks", 4, OIL],
      ["buildings_riot", "Riot", 3, RIOT],
      [
        "buildings_glass",
        "Broken glass and fittings",
        4,
        "fixed glass, sanitary fittings, sanitary ware, safety glazing",
      ],
      [
        "outbuildings",
        "Garages, sheds and other structures",
        6,
        "other structures, outbuildings, detached structures",
      ],
      ["fences", "Fences and gates", 4, "fences, gates, hedges"],
      [
        "trace_and_access",
        "Finding a leak",
        4,
        "trace and access, tracing a leak, source of the leak, finding a leak, investigating leaks",
      ],
      [
        "underground_services",
        "Underground pipes and cables",
        3,
        "underground pipes, underground services, service pipes, service line, underground cables",
      ],
      [
        "debris_removal",
        "Clearing debris",
        3,
        "debris removal, removal of debris, removing debris, demolition",
      ],
      ["rebuilding_fees", "Rebuilding fees", 2, "architects, surveyors, professional fees"],
      [
        "building_regulations",
        "Meeting building rules",
        2,
        "ordinance or law, building regulations, local authority requirements, building code",
      ],
    ],
  },
  {
    subject: "contents",
    topic: "Contents",
    products: ["home", "contents"],
    rows: [
      [
        "contents",
        "Your belongings at home",
        10,
        "contents, personal property, household goods, home contents",
      ],
      [
        "contents_in_outbuildings",
        "Contents in sheds and garages",
        3,
        "contents in a shed, contents in outbuildings, contents in garages, theft from outbuildings",
      ],
      ["contents_fire", "Fire", 9, FIRE],
      ["contents_theft", "Theft", 9, THEFT],
      ["contents_storm", "Storm", 7, STORM],
      ["contents_flood", "Flood", 8, FLOOD],
      ["contents_water", "Water leaks", 8, WATER],
      ["contents_accidental_damage", "Accidental damage", 7, ACCIDENTAL_DAMAGE],
      ["contents_earthquake", "Earthquake", 5, EARTHQUAKE],
      ["contents_explosion", "Explosion", 5, "explosion"],
      ["contents_lightning", "Lightning", 5, "lightning, thunderbolt"],
      ["contents_subsidence", "Subsidence", 4, SUBSIDENCE],
      ["contents_vandalism", "Vandalism", 5, VANDALISM],
      ["contents_impact", "Impact damage", 3, IMPACT],
      ["contents_oil", "Oil leaks", 3, OIL],
      ["contents_riot", "Riot", 2, RIOT],
      [
        "contents_glass",
        "Broken glass",
        4,
        "accidental breakage, breakage of glass, glass breakage, mirrors",
      ],
      [
        "valuables",
        "Jewellery and valuables",
        7,
        "valuables, jewellery, jewelry, high value items, high risk items, watches, works of art, fine art",
      ],
      [
        "contents_electronics",
        "Electronics",
        5,
        "electronics, electronic equipment, technology, home entertainment, televisions, computer equipment",
      ],
      ["contents_money", "Money at home", 4, "money, bank notes, cash"],
      [
        "freezer_food",
        "Food in the freezer",
        3,
        "freezer, frozen food, food spoilage, spoilage of food, deterioration of food, refrigerated",
      ],
      [
        "garden_contents",
        "Things in the garden",
        3,
        "contents in the open, contents in open air, contents in the garden, garden, open air, trees shrubs, plants",
      ],
      [
        "business_equipment",
        "Work equipment",
        3,
        "business contents, business equipment, office equipment, business property, home office, tools of trade",
      ],
      [
        "home_locks",
        "Locks and keys",
        3,
        "replacement locks, replace your locks, replacing locks, locks, locks and keys, door locks, lock replacement, loss of keys, locksmith",
      ],
      [
        "household_removal",
        "Moving home",
        3,
        "household removal, house removal, moving home, moving house, professional removers, home removal",
      ],
      ["metered_water", "Lost water or heating oil", 2, "metered water, loss of oil, heating fuel"],
      [
        "motor_burnout",
        "Burnt-out motors",
        3,
        "fusion, motor burnout, electric motor, power surge",
      ],
      [
        "guests_belongings",
        "Guests' belongings",
        2,
        "guests belongings, visitors belongings, visitors contents, guests contents, visitors personal",
      ],
      [
        "special_events",
        "Extra cover for gifts",
        1,
        "wedding gifts, christmas, religious festival, special events, seasonal increase",
      ],
      ["home_documents", "Documents and deeds", 1, "title deeds, personal documents"],
      [
        "tenants_improvements",
        "Your own fixtures and improvements",
        2,
        "tenants improvements, building additions and alterations, fixtures and fittings, home improvements",
      ],
      [
        "sewer_backup",
        "Sewer or drain backup",
        5,
        "water backup, sewers or drains, sewer backup, sump",
      ],
    ],
  },
  {
    subject: "building",
    topic: "Living costs and emergencies",
    products: ["home", "contents", "home_emergency"],
    rows: [
      [
        "alternative_accommodation",
        "Somewhere else to stay",
        7,
        "alternative accommodation, temporary accommodation, loss of use, additional living expense, temporary living, living expenses, emergency accommodation, overnight accommodation",
      ],
      ["loss_of_rent", "Lost rent", 3, "loss of rent, fair rental value, rent default"],
      [
        "home_emergency",
        "Home emergencies",
        6,
        "home emergency, emergency repairs, home assistance, emergency assistance",
      ],
      [
        "fire_brigade_charges",
        "Fire service charges",
        2,
        "fire brigade, fire department, fire service",
      ],
      [
        "emergency_access",
        "Forced entry by emergency services",
        1,
        "emergency access, emergency services",
      ],
    ],
  },
  {
    subject: "building",
    topic: "Home emergencies",
    products: ["home_emergency"],
    rows: [
      [
        "emergency_heating",
        "Boiler and heating",
        10,
        "boiler, central heating, heating system, hot water, main heating",
      ],
      [
        "emergency_plumbing",
        "Plumbing and drains",
        9,
        "plumbing, drainage, drains, burst pipe, toilet",
      ],
      [
        "emergency_electrics",
        "Power and gas supply",
        8,
        "electricity supply, electrical failure, power supply, gas supply, electrics, wiring",
      ],
      [
        "emergency_security",
        "Locks, doors and windows",
        6,
        "home security, locks, keys, doors and windows",
      ],
      ["emergency_roof", "Roof damage", 6, "roof"],
      ["emergency_pests", "Pests", 5, "pest, vermin, infestation, wasp, rats"],
    ],
  },
];
