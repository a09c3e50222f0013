import type { CategoryGroup } from "./categories.types.ts";

export const PET_CATEGORY_GROUPS: CategoryGroup[] = [
  {
    subject: "pet",
    topic: "Vet care",
    products: ["pet"],
    rows: [
      [
        "vet_fees",
        "Vet fees",
        10,
        "vet fees, veterinary fees, vet expenses, veterinary expenses, veterinary treatment, medical coverage, vet bills, accident and illness, consultation",
      ],
      ["pet_surgery", "Surgery", 8, "surgery, surgical, operating theatre"],
      [
        "pet_hospital",
        "Stays at the vet",
        6,
        "room and board, hospitalisation, hospitalization, confinement",
      ],
      [
        "pet_diagnostics",
        "Tests and scans",
        6,
        "x ray, ultrasound, laboratory tests, mri, diagnostic",
      ],
      ["pet_cancer", "Cancer treatment", 6, "chemotherapy, cancer"],
      ["pet_medication", "Medicines", 5, "medication, prescribed drugs, prescription"],
      ["pet_dental", "Dental care", 7, "dental, dentistry, teeth"],
      [
        "pet_therapies",
        "Other therapies",
        3,
        "complementary, hydrotherapy, physiotherapy, acupuncture, alternative therapies",
      ],
    ],
  },
  {
    subject: "pet",
    topic: "Other pet cover",
    products: ["pet"],
    rows: [
      [
        "pet_liability",
        "Harm your pet causes",
        7,
        "third party liability, legal liability, third party, legally liable, public liability",
      ],
      ["pet_death", "If your pet dies", 5, "death from, death of your pet, pet dies"],
      [
        "pet_funeral",
        "Funeral or cremation",
        3,
        "cremation, funeral, euthanasia, burial, put to sleep",
      ],
      ["pet_loss", "Lost or stolen pet", 4, "straying, theft, missing pet, advertising, reward"],
      ["pet_boarding", "Boarding fees", 3, "boarding, kennel, cattery, pet sitting"],
      [
        "pet_holiday_cancellation",
        "Cancelling a holiday",
        2,
        "holiday cancellation, trip cancellation",
      ],
      ["pet_travel", "Cover abroad", 3, "overseas, abroad, quarantine"],
    ],
  },
  {
    subject: "pet",
    topic: "Vet care",
    products: ["pet"],
    isCircumstance: true,
    rows: [
      [
        "pet_routine_care",
        "Routine care",
        8,
        "vaccinations, spaying, neutering, castration, flea, worming, grooming, routine, preventive, preventative",
      ],
      ["pet_hereditary", "Inherited conditions", 7, "congenital, hereditary, hip dysplasia"],
      ["pet_breeding", "Breeding and pregnancy", 5, "breeding, whelping, giving birth"],
      ["pet_food", "Food and supplements", 4, "diet, pet food, supplements, vitamins"],
      ["dangerous_dogs", "Dangerous dogs", 5, "dangerous dog, fighting dog, pit bull"],
      ["pet_behaviour", "Behaviour problems", 4, "behavioural, behavioral, training"],
    ],
  },
];
