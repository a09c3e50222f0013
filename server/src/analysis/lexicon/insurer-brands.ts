import { splitPhrases } from "./phrase-list.ts";

/** Names that personal insurance is sold under, by home market. A listed name is one signal among several. */
export const INSURER_BRANDS = Object.values({
  international: `AIG, Allianz, AXA, Assurant, Berkshire Hathaway, Chubb, Cigna, ERGO, Europ Assistance, Generali, HDI, Hiscox,
    HSBC, Mapfre, Markel, MetLife, MSIG, QBE, Sompo, Starr, Tokio Marine, World Nomads, Zurich, AmTrust, Beazley, AppleCare`,
  unitedKingdom: `AA, Admiral, Aegon, Ageas, Agria, Animal Friends, ARAG, Asda, Aviva, Barclays, Benenden, Bupa, By Miles, Churchill,
    Co-op, Covéa, Covea, Coverwise, Cuvva, Denplan, Dial Direct, Direct Line, Domestic & General, Ecclesiastical, Endsleigh,
    esure, 1st Central, First Central, Green Flag, Halifax, Hastings Direct, Holiday Extras, HomeServe, Homeprotect,
    InsureandGo, John Lewis, Laka, Legal & General, Legal and General, Lloyds Bank, LV=, M&S Bank, ManyPets, Marshmallow, Napo,
    NatWest, NFU Mutual, Petplan, Policy Expert, Post Office, Privilege, Protect Your Bubble, Quotemehappy, RAC, Rias,
    Royal London, RSA, Saga, Sainsbury's Bank, Santander, Scottish Widows, Sheilas' Wheels, Simplyhealth, Staysure, SunLife,
    Swiftcover, Swinton, Tesco, Urban Jungle, Virgin Money, Vitality, Waggel, WPA`,
  ireland: `123.ie, An Post, FBD, Irish Life, Laya, New Ireland, RedClick, Vhi`,
  unitedStates: `AAA, Aetna, Aflac, Allstate, Ambetter, American Family, American Modern, Amica, Anthem, ASPCA, Asurion, Auto-Owners,
    Blue Cross, Blue Cross Blue Shield, Blue Shield, Bristol West, Country Financial, CSAA, Dairyland, Delta Dental, Embrace,
    Erie, Esurance, Farm Bureau, Farmers, Figo, Foremost, GEICO, Hagerty, Hanover, Hartford, Healthy Paws, Highmark, Hippo,
    Homesite, Humana, John Hancock, Kaiser Permanente, Kemper, Lemonade, Liberty Mutual, Lincoln Financial, MassMutual, Mercury,
    Molina, Mutual of Omaha, National General, Nationwide, New York Life, NJM, Northwestern Mutual, Pacific Life, Pets Best,
    Plymouth Rock, Primerica, Progressive, Prudential, Safeco, Seven Corners, State Farm, Transamerica, Travel Guard, Travelers,
    Travelex, Trupanion, UnitedHealthcare, USAA, Wawanesa`,
  canada: `belairdirect, Beneva, CAA, Canada Life, Co-operators, Definity, Desjardins, Economical, Gore Mutual, ICBC, Intact, Manulife,
    RBC, Sonnet, Square One, Sun Life, TD Insurance, TuGo`,
  australia: `AAMI, ahm, ALDI, ANZ, Apia, Australian Unity, Bankwest, Bingle, Budget Direct, CGU, Coles, CommInsure, Cover-More, GIO, HBF,
    HCF, Hollard, Medibank, MLC, nib, NRMA, RAA, RACQ, RACT, RACV, Real Insurance, RSPCA, SGIO, Shannons, Suncorp, TAL, Westpac,
    Woolworths, Youi`,
  newZealand: `AMI, AMP, Fidelity Life, FMG, NZI, Partners Life, Southern Cross, Tower Insurance, Vero`,
  southAfrica: `1st for Women, Auto & General, Absa, Bonitas, Bryte, Dialdirect, Discovery, King Price, MiWay, Momentum, Old Mutual,
    OUTsurance, Sanlam, Santam`,
  india: `Acko, Aditya Birla, Bajaj Allianz, Care Health, Cholamandalam, Future Generali, Go Digit, HDFC ERGO, HDFC Life,
    ICICI Lombard, ICICI Prudential, IFFCO Tokio, Kotak, Max Life, New India Assurance, Niva Bupa, Oriental Insurance,
    Reliance General, Royal Sundaram, SBI General, SBI Life, Star Health, Tata AIA, Tata AIG, United India`,
  eastAsia: `AIA, Bowtie, China Taiping, DirectAsia, Etiqa, FWD, Great Eastern, Hong Leong, NTUC Income, OneDegree, Singlife`,
}).flatMap(splitPhrases);

/** Words of a company name or a title that don't tell one insurer from another. */
export const GENERIC_NAME_WORDS = new Set(
  splitPhrases(`insurance, insurances, assurance, insurer, insurers, insure, underwriting, underwriters, indemnity, casualty, fire,
    marine, general, mutual, life, health, property, auto, automobile, motor, car, home, contents, travel, pet, syndicate, renters, tenant, tenants, homeowners, house, household,
    buildings, landlord, condo, vehicle, van, motorcycle, cycle, bicycle, gadget, mobile, phone, medical, dental, hospital, term, level,
    liability, umbrella, breakdown, personal, private, comprehensive, annual, single, multi, trip, cover, plan, essential,
    essentials, standard, classic, plus, premier, select, silver, gold, platinum, family, lifetime, group, holdings,
    services, brokers, agency, society, exchange, company, co, corporation, corp, limited, ltd, plc, inc, llc, pty, pte, dac, se,
    sa, ag, berhad, bhd, international, europe, european, uk, ireland, america, canada, australia, singapore, asia, of, and, &, the`),
);

/** Capitalised words that open a sentence, label or title and are no part of the name after them. */
export const NON_NAME_WORDS = new Set(
  splitPhrases(`a, an, the, this, that, these, your, our, my, we, us, you, it, its, any, all, no, other, another, each, by, to, from,
    with, for, in, on, at, is, are, if, or, as, about, what, who, how, why, dear, welcome, thank, thanks, please, contact, call, copyright,
    policy, policyholder, schedule, certificate, declaration, declarations, renewal, notice, summary, document, documents, product, page,
    information, statement, details, name, named, number, date, address, section, important, underwritten, issued, insured, provided,
    administered, arranged, authorised, authorized, registered, regulated, stock, means, behalf, signed, coverage, premium,
    claim, claims, terms, conditions, wording, booklet, see, not, none, mr, mrs, ms, miss`),
);
