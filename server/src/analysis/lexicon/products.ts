import type { PolicySubtype, PolicyType } from "../policy.types.ts";
import { splitPhrases } from "./phrase-list.ts";

/** A kind of insurance product and the words that identify it. */
export interface Product {
  /** The default name of a policy. */
  name: string;
  type: PolicyType;
  subtype: PolicySubtype | null;
  /** What a title calls the product, before one of `PRODUCT_NOUNS`: "car" in "Car insurance". */
  titleCues: string[];
  /** Whole titles that name the product without that form. */
  documentTitles?: string[];
  /** Vocabulary that is typical of the product's text. */
  bodyCues: string[];
}

export const PRODUCT_NOUNS = splitPhrases("insurance, assurance, policy, takaful");

/** These name the product only in a title. Elsewhere "breakdown cover" is usually one section. */
export const TITLE_NOUNS = splitPhrases(
  "cover, coverage, plan, protection, schedule, declarations, certificate, renewal, form, package",
);

export const GENERIC_PRODUCT: Product = {
  name: "Insurance",
  type: "other",
  subtype: null,
  titleCues:
    splitPhrases(`gap, warranty, tyre, golf, musical instrument, camera, jewellery, jewelry, key, maid, domestic helper,
      car hire excess, payment`),
  bodyCues: [],
};

/** The first product of each type is its default. */
export const PRODUCTS: Product[] = [
  GENERIC_PRODUCT,
  {
    name: "Car",
    type: "car",
    subtype: null,
    titleCues: splitPhrases(
      "car, motor, auto, automobile, vehicle, motor vehicle, private car, motorcar, multicar",
    ),
    documentTitles: splitPhrases(
      "liability insurance card, insurance identification card, evidence of liability insurance",
    ),
    bodyCues:
      splitPhrases(`your car, your vehicle, covered auto, insured vehicle, named driver, driver, windscreen, collision,
      uninsured motorist, vin, registration mark, vehicle registration, courtesy car, road traffic act, annual mileage,
      third party fire and theft, limitations as to use, chassis, own damage, class of use, automobile, motorist,
      per vehicle, bodily injury liability, rental reimbursement, lienholder`),
  },
  {
    name: "Motorbike",
    type: "car",
    subtype: null,
    titleCues: splitPhrases("motorcycle, motorbike, motor cycle, scooter, two wheeler"),
    bodyCues: splitPhrases(
      "your motorcycle, your motorbike, pillion, leathers, two wheeler, named rider",
    ),
  },
  {
    name: "Van",
    type: "car",
    subtype: null,
    titleCues: ["van"],
    bodyCues: splitPhrases("your van, courtesy van"),
  },
  {
    name: "Home",
    type: "home",
    subtype: null,
    titleCues:
      splitPhrases(`home, house, household, homeowners, home owners, houseowner, buildings, dwelling, landlord, condo,
      condominium, unit owners, home and contents, home contents and buildings, buildings and contents, buildings contents,
      house and contents, flood`),
    bodyCues:
      splitPhrases(`buildings, dwelling, other structures, subsidence, rebuild, residence premises, your home, mortgagee,
      escape of water, storm, year built, roof, contents, risk address, homeowners, personal property, hurricane, loss assessment`),
  },
  {
    name: "Contents",
    type: "contents",
    subtype: null,
    titleCues:
      splitPhrases(`contents, home contents, household contents, contents only, renters, tenants, householder,
      personal possessions, personal belongings`),
    bodyCues:
      splitPhrases(`contents, your contents, personal property, loss of use, your home, valuables, landlord,
      escape of water, storm, risk address`),
  },
  {
    name: "Travel",
    type: "travel",
    subtype: null,
    titleCues: splitPhrases(
      "travel, trip, holiday, backpacker, cruise, travel medical, travel health, vacation",
    ),
    bodyCues:
      splitPhrases(`trip, journey, baggage, luggage, repatriation, curtailment, travel delay, missed departure, passport,
      destination, winter sports, trip cancellation, trip interruption, traveller, single trip, multi trip`),
  },
  {
    name: "Health",
    type: "health",
    subtype: null,
    titleCues:
      splitPhrases(`health, medical, healthcare, health care, hospital, extras, mediclaim, health cash, medical aid,
      summary of benefits and, family floater, vision`),
    bodyCues:
      splitPhrases(`inpatient, in patient, outpatient, out patient, hospital, maternity, copay, copayment, out of pocket,
      in network, prescription drugs, specialist, optical, physiotherapy, room rent, day care, medicare, mental health,
      health plan, hmo, ppo`),
  },
  {
    name: "Dental",
    type: "health",
    subtype: null,
    titleCues: ["dental"],
    bodyCues: splitPhrases("dentist, hygienist, orthodontic, root canal, dentures, crowns"),
  },
  {
    name: "Life",
    type: "life",
    subtype: null,
    titleCues: splitPhrases(
      "life, term, term life, whole of life, critical illness, funeral, mortgage protection, death",
    ),
    bodyCues:
      splitPhrases(`life assured, life insured, sum assured, death benefit, beneficiary, nominee, terminal illness,
      critical illness, surrender value, face amount, smoker, suicide, maturity, death certificate, your death, life cover, if you die`),
  },
  {
    name: "Liability",
    type: "liability",
    subtype: null,
    titleCues: splitPhrases(
      `liability, public liability, personal liability, umbrella, excess liability, professional indemnity`,
    ),
    bodyCues:
      splitPhrases(`public liability, products liability, limit of indemnity, underlying insurance, retained limit,
      self insured retention, professional indemnity, retroactive date, umbrella`),
  },
  {
    name: "Pet",
    type: "pet",
    subtype: null,
    titleCues: splitPhrases(
      "pet, pet health, pet medical, dog, cat, puppy, kitten, horse, equine, rabbit",
    ),
    bodyCues: splitPhrases(
      "your pet, insured pet, pet name, vet, veterinary, veterinarian, breed, microchip, neutered, boarding fees",
    ),
  },
  {
    name: "Phone",
    type: "other",
    subtype: "phone",
    titleCues: splitPhrases(
      "phone, mobile, mobile phone, smartphone, cell phone, cellphone, handset, iphone",
    ),
    bodyCues: splitPhrases(
      "your phone, your mobile phone, handset, imei, sim card, airtime, unauthorised calls, cracked screen",
    ),
  },
  {
    name: "Gadget",
    type: "other",
    subtype: "gadget",
    titleCues: splitPhrases("gadget, device, laptop, tablet, electronics, tech, phone and gadget"),
    bodyCues: splitPhrases(
      "gadget, your device, imei, sim card, liquid damage, refurbished, unauthorised calls, cracked screen",
    ),
  },
  {
    name: "Bicycle",
    type: "other",
    subtype: "bicycle",
    titleCues: splitPhrases("bicycle, cycle, pedal cycle, bike, cyclist"),
    bodyCues: splitPhrases(
      "your bicycle, your cycle, your bike, approved lock, immovable object, cycle hire, frame number",
    ),
  },
  {
    name: "Breakdown",
    type: "other",
    subtype: "breakdown",
    titleCues: splitPhrases(
      "breakdown, car breakdown, motor breakdown, vehicle breakdown, roadside assistance, roadside",
    ),
    bodyCues: splitPhrases(
      "roadside, onward travel, recovery operator, home start, flat battery, misfuelling, nearest garage",
    ),
  },
  {
    name: "Legal expenses",
    type: "other",
    subtype: "legal_expenses",
    titleCues: splitPhrases(
      "legal, legal expenses, motor legal, motor legal expenses, family legal",
    ),
    bodyCues: splitPhrases(
      "prospects of success, appointed representative, uninsured losses, employment dispute, legal expenses",
    ),
  },
  {
    name: "Home emergency",
    type: "other",
    subtype: "home_emergency",
    titleCues: splitPhrases(
      "home emergency, boiler, boiler breakdown, heating, plumbing and drainage, home assistance",
    ),
    bodyCues: splitPhrases(
      "home emergency, boiler, central heating, call out, approved engineer, drainage, emergency repair",
    ),
  },
  {
    name: "Income protection",
    type: "other",
    subtype: null,
    titleCues: splitPhrases("income, income protection, disability income, salary continuance"),
    bodyCues: splitPhrases(
      "deferred period, incapacity, monthly benefit, own occupation, unable to work",
    ),
  },
  {
    name: "Personal accident",
    type: "other",
    subtype: null,
    titleCues: ["personal accident"],
    bodyCues: splitPhrases(
      "permanent total disablement, accidental death, loss of limb, temporary total disablement",
    ),
  },
  {
    name: "Boat",
    type: "other",
    subtype: null,
    titleCues: splitPhrases("boat, yacht, pleasure craft"),
    bodyCues: splitPhrases("your boat, hull, mooring, outboard"),
  },
  {
    name: "Caravan",
    type: "other",
    subtype: null,
    titleCues: ["caravan"],
    bodyCues: splitPhrases("your caravan, awning, hitchlock"),
  },
  {
    name: "Wedding",
    type: "other",
    subtype: null,
    titleCues: ["wedding"],
    bodyCues: splitPhrases("wedding, ceremonial attire, marquee"),
  },
];
