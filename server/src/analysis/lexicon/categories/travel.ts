import type { CategoryGroup } from "./categories.types.ts";

export const TRAVEL_CATEGORY_GROUPS: CategoryGroup[] = [
  {
    subject: "trip",
    topic: "Medical care",
    products: ["travel"],
    rows: [
      [
        "travel_medical",
        "Emergency medical care",
        10,
        "overseas emergency medical, emergency medical, medical expenses, medical treatment, overseas medical, medical emergency, medical costs, medical and other expenses, medical and evacuation, hospital expenses, hospital bills, medical bills, medical and dental, medical and repatriation",
      ],
      ["repatriation", "Getting you home", 8, "repatriation, evacuation, air ambulance"],
      ["travel_dental", "Emergency dental care", 5, "dental, emergency dental, dental treatment"],
      ["travel_funeral", "Funeral costs abroad", 3, "funeral, burial, cremation, mortal remains"],
    ],
  },
  {
    subject: "trip",
    topic: "Cancellation and delays",
    products: ["travel"],
    rows: [
      [
        "trip_cancellation",
        "Cancelling your trip",
        9,
        "cancellation, cancel, call off, lost deposits, changes to your journey",
      ],
      [
        "trip_curtailment",
        "Cutting your trip short",
        7,
        "curtailment, cut short, cutting short, trip interruption, cutting your trip short, return home early",
      ],
      [
        "travel_delay",
        "Travel delay",
        6,
        "travel delay, delayed departure, trip delay, flight delay, delay, travel disruption",
      ],
      [
        "missed_departure",
        "Missed departure",
        5,
        "missed departure, missed connection, missed flight, miss your flight",
      ],
      ["trip_abandonment", "Abandoning your trip", 4, "abandonment"],
      [
        "trip_resumption",
        "Resuming your trip",
        2,
        "resumption of journey, resumption of trip, resume your",
      ],
      [
        "extra_travel_costs",
        "Extra travel and hotel costs",
        5,
        "additional expenses, additional accommodation, alternative transport, emergency expenses",
      ],
      [
        "supplier_failure",
        "Travel company going bust",
        6,
        "insolvency, financial default, financial collapse, financial failure, airline failure, supplier failure, bankruptcy",
      ],
      ["travel_catastrophe", "Natural disasters", 3, "catastrophe, natural disaster, volcanic ash"],
    ],
  },
  {
    subject: "possessions",
    topic: "Bags and money",
    products: ["travel"],
    rows: [
      [
        "baggage",
        "Lost, stolen or damaged bags",
        8,
        "baggage, luggage, personal belongings, personal effects, personal possessions, personal items, personal property",
      ],
      [
        "baggage_delay",
        "Delayed bags",
        4,
        "baggage delay, delayed baggage, luggage delay, delayed luggage, luggage personal effects delay, luggage and personal effects delay, emergency luggage",
      ],
      ["travel_valuables", "Valuables", 5, "valuables, jewellery, jewelry"],
      [
        "travel_gadgets",
        "Phones and gadgets",
        5,
        "gadget, mobile phone, laptop, electronic equipment",
      ],
      ["travel_money", "Money", 5, "personal money, money, cash"],
      ["travel_documents", "Passport and documents", 4, "passport, travel documents"],
    ],
  },
  {
    subject: "trip",
    topic: "Activities and extras",
    products: ["travel"],
    rows: [
      [
        "winter_sports",
        "Winter sports",
        6,
        "winter sports, snow sports, skiing, snowboarding, piste, ski pack",
      ],
      ["golf", "Golf", 2, "golf, green fees"],
      ["cruise", "Cruises", 3, "cruise, cabin confinement, missed port"],
      [
        "business_travel",
        "Business travel",
        2,
        "business equipment, business cover, business trip",
      ],
      ["wedding", "Weddings", 1, "wedding"],
      [
        "rental_vehicle_excess",
        "Rental car excess",
        5,
        "rental vehicle excess, rental vehicle, car hire excess, rental car, hire car excess, collision damage waiver",
      ],
      ["travel_pet_care", "Extra kennel fees", 1, "kennel, cattery, pet care, domestic pets"],
    ],
  },
  {
    subject: "person",
    topic: "Injury and death",
    products: ["travel"],
    isFixedBenefit: true,
    rows: [
      ["hijack", "Hijack or mugging", 2, "hijack, kidnap, mugging"],
      ["travel_income", "Lost income", 3, "loss of income"],
    ],
  },
];
