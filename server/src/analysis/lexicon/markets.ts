import { splitPhrases } from "./phrase-list.ts";

/** A country whose conventions settle what "$" and "03/06/2025" mean. */
export interface Market {
  /** ISO 3166 code. */
  region: string;
  currency: string;
  usesDollarSign: boolean;
  /** Null where both orders are in use. */
  isDayFirst: boolean | null;
  /** Regulators, laws and taxes, which only the market's own documents name. */
  strongCues: string[];
  /** Places and wording, which a travel policy from elsewhere can also hold. */
  weakCues: string[];
  /** A postal address or web domain. */
  addressPattern: RegExp;
}

export const MARKETS: Market[] = [
  {
    region: "GB",
    currency: "GBP",
    usesDollarSign: false,
    isDayFirst: true,
    strongCues:
      splitPhrases(`financial conduct authority, financial services compensation scheme, insurance premium tax,
      registered in england, registered in scotland, dvla, ipt`),
    weakCues: splitPhrases(
      "united kingdom, uk, great britain, england, scotland, wales, northern ireland, isle of man, london, nhs",
    ),
    addressPattern: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\.uk\b/,
  },
  {
    region: "IE",
    currency: "EUR",
    usesDollarSign: false,
    isDayFirst: true,
    strongCues: splitPhrases(
      "central bank of ireland, financial services and pensions ombudsman, eircode, garda, gardai",
    ),
    weakCues: splitPhrases("ireland, dublin, cork, galway, limerick, government levy"),
    addressPattern: /\b[ACDEFHKNPRTVWXY]\d\d [A-Z][A-Z\d]{3}\b|[a-z]\.ie\b/,
  },
  {
    region: "US",
    currency: "USD",
    usesDollarSign: true,
    isDayFirst: false,
    strongCues:
      splitPhrases(`naic, department of insurance, insurance commissioner, medicaid, ofac, affordable care act,
      summary of benefits and coverage, a stock company, national flood insurance program, personal injury protection`),
    weakCues:
      splitPhrases(`united states, declarations page, named insured, deductible, coinsurance, zip code, homeowners,
      renters, uninsured motorist, state law, residence premises, california, texas, florida, new york, illinois`),
    addressPattern:
      /\b(?:A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]),? \d{5}\b/,
  },
  {
    region: "CA",
    currency: "CAD",
    usesDollarSign: true,
    isDayFirst: null,
    strongCues:
      splitPhrases(`insurance bureau of canada, financial consumer agency of canada, ombudservice, fsra, opcf, hst,
      insurance companies act, direct compensation, statutory conditions, company of canada`),
    weakCues:
      splitPhrases(`canada, canadian, province, ontario, quebec, alberta, british columbia, manitoba, saskatchewan,
      nova scotia, toronto, vancouver, montreal, calgary, ottawa, named insured, deductible`),
    addressPattern: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|[a-z]\.ca\b(?!\.gov)/,
  },
  {
    region: "AU",
    currency: "AUD",
    usesDollarSign: true,
    isDayFirst: true,
    strongCues:
      splitPhrases(`abn, afsl, afca, apra, afs licence, australian financial, australian government,
      insurance contracts act 1984, australian dollars`),
    weakCues:
      splitPhrases(`australia, australian, product disclosure statement, pds, sydney, melbourne, brisbane, adelaide,
      queensland, new south wales, stamp duty`),
    addressPattern: /\b(?:NSW|VIC|QLD|WA|SA|TAS|NT),? \d{4}\b|\.au\b/,
  },
  {
    region: "NZ",
    currency: "NZD",
    usesDollarSign: true,
    isDayFirst: true,
    strongCues:
      splitPhrases(`fair insurance code, eqc, natural hazards commission, natural hazards insurance,
      fire and emergency levy, fenz, new zealand dollars, new zealand limited`),
    weakCues: splitPhrases(
      "new zealand, nz, aotearoa, auckland, wellington, christchurch, dunedin",
    ),
    addressPattern:
      /\.nz\b|\b(?:Auckland|Wellington|Christchurch|Hamilton|Dunedin|Tauranga),? \d{4}\b/,
  },
  {
    region: "ZA",
    currency: "ZAR",
    usesDollarSign: false,
    isDayFirst: true,
    strongCues: splitPhrases("sasria, fais, fsca, authorised financial services provider"),
    weakCues: splitPhrases("south africa, fsp, johannesburg, cape town, pretoria, durban"),
    addressPattern: /\.za\b/,
  },
  {
    region: "IN",
    currency: "INR",
    usesDollarSign: false,
    isDayFirst: true,
    strongCues: splitPhrases("irdai, irda, gstin, cgst, igst, uin"),
    weakCues: splitPhrases("india, mumbai, delhi, bengaluru, chennai, pune, rupees, lakh"),
    addressPattern: /\.(?:co|gov)\.in\b/,
  },
  {
    region: "SG",
    currency: "SGD",
    usesDollarSign: true,
    isDayFirst: true,
    strongCues: splitPhrases(
      "sdic, policy owners protection scheme, nric fin, uen, medisave, fidrec, singapore dollars",
    ),
    weakCues: splitPhrases("singapore, pte, nric"),
    addressPattern: /\bS(?:ingapore|INGAPORE) \(?\d{6}\b|\.sg\b/,
  },
  {
    region: "HK",
    currency: "HKD",
    usesDollarSign: true,
    isDayFirst: true,
    strongCues: splitPhrases(
      "hkid, hksar, laws of hong kong, privacy ordinance, hong kong dollars",
    ),
    weakCues: splitPhrases("hong kong, hk, kowloon"),
    addressPattern: /\.hk\b/,
  },
  {
    region: "MY",
    currency: "MYR",
    usesDollarSign: false,
    isDayFirst: true,
    strongCues: splitPhrases("bank negara, pidm, berhad, mykad"),
    weakCues: splitPhrases("malaysia, kuala lumpur, ringgit"),
    addressPattern: /\.(?:com|gov|org)\.my\b/,
  },
];
