import type { CategoryGroup } from "./categories.types.ts";

export const VEHICLE_CATEGORY_GROUPS: CategoryGroup[] = [
  {
    subject: "vehicle",
    topic: "Your vehicle",
    products: ["car"],
    rows: [
      [
        "vehicle_damage",
        "Damage to your vehicle",
        10,
        "accidental damage, accidentally damaged, collision, damage to your car, damage to your vehicle, own damage, accidental loss or damage, accidental external, damage to the vehicle",
      ],
      [
        "vehicle_theft",
        "Theft of your vehicle",
        9,
        "theft, stolen, burglary, attempted theft, hijacking",
      ],
      ["vehicle_fire", "Fire", 9, "fire, lightning, explosion"],
      [
        "vehicle_non_collision",
        "Damage other than a collision",
        9,
        "other than collision, comprehensive deductible, comprehensive coverage, comprehensive excluding collision",
      ],
      ["vehicle_weather", "Storm, hail and flood", 6, "storm, hail, flood"],
      ["vehicle_vandalism", "Vandalism", 5, "vandalism, malicious damage, malicious act"],
      [
        "windscreen",
        "Windscreen and glass",
        7,
        "windscreen, windshield, window glass, glass, sunroof",
      ],
      [
        "new_vehicle_replacement",
        "New car replacement",
        5,
        "new car replacement, new vehicle replacement, new car cover, new for old, new replacement vehicle, new replacement car, replace your car with a new",
      ],
      [
        "vehicle_keys",
        "Keys and locks",
        4,
        "car keys, replacement keys, keys, keys and locks, replacement locks, lost keys, stolen keys, key replacement, theft of keys, theft of car keys, locks and keys, key cover",
      ],
      [
        "vehicle_equipment",
        "Audio and fitted equipment",
        3,
        "audio, in car equipment, in car entertainment, sat nav, navigation equipment, additional equipment, custom parts, custom equipment, dash cam",
      ],
      [
        "vehicle_belongings",
        "Belongings in the vehicle",
        4,
        "personal belongings, personal effects, personal possessions, personal items, personal property",
      ],
      ["child_seats", "Child seats", 2, "child seat, child car seat, baby capsule, baby seat"],
      [
        "misfuelling",
        "Wrong fuel",
        4,
        "misfuel, misfuelling, wrong fuel, incorrect fuel, grade of fuel, drain and flush, draining flushing",
      ],
      [
        "vehicle_charging",
        "Charging cables and battery",
        2,
        "charging cables, home charger, electric car, electric vehicle",
      ],
      ["trailer", "Trailers and caravans", 2, "trailer, caravan"],
      [
        "repair_guarantee",
        "Guarantee on repairs",
        2,
        "repair guarantee, lifetime guarantee, guaranteed repairs",
      ],
      [
        "loan_gap",
        "Loan or lease shortfall",
        3,
        "loan lease, gap cover, finance gap, lease payoff",
      ],
      ["tyres", "Tyres", 4, "tyres, tires, punctures"],
    ],
  },
  {
    subject: "vehicle",
    topic: "Harm to others",
    products: ["car"],
    rows: [
      [
        "motor_liability",
        "Injury or damage to others",
        10,
        "liability, third party liability, liability to third parties, liability to others, legally responsible, legally liable, legal liability, other people's property",
      ],
      ["motor_injury_liability", "Injury to others", 10, "bodily injury liability, bodily injury"],
      [
        "motor_property_liability",
        "Damage to others' property",
        10,
        "property damage liability, property damage, third party property damage, damage to their property, damage to other people property",
      ],
      [
        "uninsured_driver",
        "Hit by an uninsured driver",
        6,
        "uninsured driver, uninsured motorist, underinsured motorist, uninsured underinsured motorists",
      ],
    ],
  },
  {
    subject: "vehicle",
    topic: "Drivers and driving",
    products: ["car"],
    rows: [
      [
        "motor_medical",
        "Medical costs after an accident",
        5,
        "medical expenses, medical payments, personal injury protection, emergency treatment, medical coverage",
      ],
      [
        "driving_abroad",
        "Driving abroad",
        5,
        "driving abroad, foreign use, european cover, car abroad, foreign travel, european union",
      ],
      [
        "driving_other_cars",
        "Driving other cars",
        5,
        "driving other cars, driving other vehicles, drive other cars, driving another car",
      ],
      ["no_claims_discount", "No-claims discount", 3, "no claim discount, no claim bonus, ncd"],
    ],
  },
  {
    subject: "vehicle",
    topic: "Breakdown and getting around",
    products: ["car", "breakdown"],
    rows: [
      [
        "roadside_assistance",
        "Roadside help",
        7,
        "roadside, breakdown cover, breakdown assistance, emergency road service, road service",
      ],
      [
        "vehicle_recovery",
        "Towing and recovery",
        5,
        "towing, vehicle recovery, accident recovery, national recovery, nationwide recovery, local recovery",
      ],
      [
        "home_start",
        "Breakdown at home",
        4,
        "home start, homestart, home assist, home rescue, home call",
      ],
      [
        "onward_travel",
        "Onward travel and hotel",
        4,
        "onward travel, alternative travel, overnight accommodation, emergency accommodation, hotel expenses, emergency travel, trip interruption",
      ],
      [
        "courtesy_car",
        "Courtesy or hire car",
        6,
        "courtesy car, hire car, rental reimbursement, replacement vehicle, rental car, car hire, courtesy vehicle, transportation expenses",
      ],
    ],
  },
];
