import { splitPhrases } from "./phrase-list.ts";

// Each table maps a meaning to the phrases that carry it in a label. The longest phrase wins, so
// "premium tax" is not a premium. `neutral` phrases are known words that change no meaning.

const NEUTRAL_WORDS =
  splitPhrases(`a, an, the, your, our, you, we, it, this, that, is, are, be, will, has, have, of, for, in, on,
  at, by, as, with, and, or, if, to, only, just, now, here, amount, policy, insurance, cover, coverage, plan, details, summary`);

const PREVIOUS_TERM_PHRASES =
  splitPhrases(`last year, previous, previously, previous year, prior, prior term, old, former,
  last renewal, last term, last period, a year ago, last time`);

const EXAMPLE_PHRASES = splitPhrases(
  "example, e g, for instance, illustration, suppose, assume, scenario, case study, imagine",
);

export const PRICE_LABELS = {
  premium: splitPhrases(
    `premium, prem, price, cost, contribution, subscription, renewal quote, renewal amount,
    insurance charge, amount charged, your quote, offer you cover, renew for, renew your policy for, renew your cover for`,
  ),
  payable: splitPhrases(
    "payable, pay, paid, payment, amount due, total due, total charge, direct debit, debit order, collect, debit, withdrawal",
  ),
  total: splitPhrases(
    "total, grand total, final, overall, altogether, total due, total charge, full term",
  ),
  current: splitPhrases(
    "this year, new, renewal, renewal quote, renewal amount, revised, updated, next year, coming year, year ahead",
  ),
  previous: [
    ...PREVIOUS_TERM_PHRASES,
    ...splitPhrases(
      "expiring premium, expiring, currently pay, was, were, compared to, compared with, up from, down from",
    ),
  ],
  gross: ["gross"],
  net: splitPhrases("net, nett"),
  subtotal: splitPhrases("base, basic, subtotal, sub total, excluding, excl, ex, before, without"),
  year: splitPhrases(
    `annual, annualised, yearly, per year, a year, year, per annum, p a, pa, yr, 12 month, twelve month`,
  ),
  half_year: splitPhrases(
    "six month, 6 month, six monthly, 6 monthly, semi annual, semiannual, half yearly, half year",
  ),
  month: splitPhrases("monthly, per month, a month, month, mo, mth, pm, p m, pcm"),
  otherFrequency:
    splitPhrases(`week, weekly, fortnight, fortnightly, biweekly, quarter, quarterly, per day, a day, daily,
    3 months, three months, 2 months, two months, bi monthly`),
  once: splitPhrases("single premium, single trip, one time premium"),
  inFull: splitPhrases(
    "in full, one payment, single payment, one off, lump sum, in one go, upfront, up front, cash",
  ),
  instalment: splitPhrases(
    "instalment, installment, repayment, on credit, credit agreement, finance, spread",
  ),
  deposit:
    splitPhrases(`deposit, down payment, first payment, initial payment, first instalment, first installment,
    first monthly payment, first monthly instalment, first month, 1st payment, 1st instalment`),
  charge:
    splitPhrases(`tax, premium tax, ipt, gst, cgst, sgst, igst, vat, hst, pst, rst, stamp duty, duty, levy, fee, charge,
    surcharge, commission, interest, sasria, assessment`),
  unrelated: [
    ...EXAMPLE_PHRASES,
    ...splitPhrases(`discount, saving, save, rebate, refund, bonus, credit, cost of credit, reduction, difference, loading,
      additional, extra, return premium, adjustment, premium change, change in, this change, pro rata, prorated, increase of, increase by,
      decrease of, decrease by, premium increase, premium decrease, up by, down by, minimum, maximum, up to, more than, less than,
      limit, sum insured, sum assured, amount of cover, cover amount, benefit, value, idv, excess, deductible, ded, copay,
      co payment, claim, we pay, we will pay, purchase price, trip cost, cost of trip, cost of your trip, rebuild, rebuilding cost,
      replacement, reconstruction, repair, legal costs, cancel, cancellation, outstanding, balance, arrears, overdue, rent,
      salary, income, loan, number, receipt no, mileage, voucher, cashback, add, upgrade, could, would, for every, over the term`),
  ],
  neutral: [
    ...NEUTRAL_WORDS,
    ...splitPhrases(
      `term, period, next, due, regular, each, per, every, then, followed, further, current, option, choose,
      making, giving, bringing, comes, receipt, billed`,
    ),
  ],
};

export const EXCESS_LABELS = {
  excess: splitPhrases(
    `excess, excess fee, xs, deductible, ded, first amount payable, retained limit, self insured retention,
    you pay the first, you will pay the first, must pay the first, to pay the first, not pay the first`,
  ),
  compulsory: splitPhrases("compulsory, mandatory, comp xs, comp excess"),
  voluntary: splitPhrases("voluntary, additional voluntary, vol"),
  total: splitPhrases("total, combined"),
  general:
    splitPhrases(`standard, basic, base, general, overall, all perils, all other perils, other perils, aop, all claims,
    all other claims, other claims, all other losses, other losses, all losses, other covered losses, all sections, most claims,
    section i, property coverage, non hurricane, non wind, other than hurricane, other than wind`),
  /** The cover whose excess people call "my excess" when a policy has no general one. */
  mainCover:
    splitPhrases(`collision, collision or upset, accidental damage, own damage, buildings, contents, home, house,
    dwelling, property, personal property, vet fees, veterinary fees, hospital`),
  section:
    splitPhrases(`windscreen, windshield, glass, window, subsidence, escape of water, water, flood, earthquake, hurricane,
    wind, windstorm, hail, storm, sewer, fire, theft, comprehensive, young, inexperienced, age, under 25, unlisted, undeclared,
    unnamed, learner, additional, extra, special, imposed, unoccupied, liability, baggage, cancellation, medical, dental, drug,
    pharmacy, key, out of network, non network, family, section, other than collision, property damage`),
  unrelated: [
    ...PREVIOUS_TERM_PHRASES,
    ...EXAMPLE_PHRASES,
    ...splitPhrases(`in excess of, excess of loss, excess liability, rental vehicle, rental car, car hire, hire car, excess protection,
      excess cover, buy out, premium, price, discount, limit, sum insured, up to, maximum, minimum, between, range,
      increase, reduce, double, was, out of pocket, fee, refund, save`),
  ],
  neutral: [
    ...NEUTRAL_WORDS,
    ...splitPhrases(`per, each, every, any, one, all, claim, loss, event, incident, occurrence, condition, person, individual, single,
      adult, member, admission, year, annual, calendar, period, term, payable, pay, must, need, apply, applicable, subject, there,
      what, which, make, chosen, choose, selected, fixed, new, revised, renewal, offer, current, successful, approved, accepted, valid, made up, towards, first, in network, network,
      providers, driver, named driver, policyholder, waiver, actual cash value, acv, less, plus, type, rs, inr,
      eligible, covered, treatment, costs, expenses`),
  ],
};

export const DATE_LABELS = {
  start:
    splitPhrases(`start, begin, commence, commencement, inception, from, valid from, departure, depart, policy date,
    date of risk, first day, leaving on, outbound, outward`),
  effective: splitPhrases("effective, eff, in force, operative"),
  end: splitPhrases(
    "end, expiry, expire, expiration, exp, until, till, valid to, valid up to, upto, return, finish, cease, terminate, maturity, last day, final day, coming back, inbound",
  ),
  renewal:
    splitPhrases(`renewal date, date of renewal, renew on, renew at, will renew, renew automatically, automatically renew,
    for renewal, due to renew, renewal due, renewal is due, next renewal, anniversary`),
  /** It labels a date on its own, but not as part of a title such as "Renewal notice". */
  renewalWord: ["renewal"],
  period:
    splitPhrases(`period, term, duration, cover dates, dates of cover, coverage dates, travel dates, trip dates,
    dates of travel, validity, valid, covered, insured from, cover from, runs`),
  issue: splitPhrases(
    "issue, issuance, printed, prepared, processed, produced, generated, statement date, notice date, letter date, invoice date, as at, as of",
  ),
  change: splitPhrases(
    "change, amendment, amended, endorsement, adjustment, alteration, revision, transaction, information on this",
  ),
  unrelated: [
    ...PREVIOUS_TERM_PHRASES,
    ...EXAMPLE_PHRASES,
    ...splitPhrases(`birth, born, dob, purchase, bought, sold, booked, licence, license, registration, manufacture, payment, pay, paid, due date,
      debit, instalment, installment, card, quote, offer, original, first, since, joined, edition, version, form, review, pds, wording, retroactive,
      waiting, cooling off, claim, incident, accident, conviction, illness, warranty, passport, billing, policies issued, issued between, issued from, premium due,
      current policy, current cover, current insurance, existing policy, expiring policy`),
  ],
  neutral: [...NEUTRAL_WORDS, ...splitPhrases("date, time")],
};

export const PHONE_LABELS = {
  claim: splitPhrases(
    "claim, report a loss, report an accident, report an incident, had an accident, accident helpline, accident hotline",
  ),
  emergency:
    splitPhrases(`emergency, emergency assistance, medical assistance, 24 hour assistance, assistance helpline,
    assistance hotline, travel assistance, medical help`),
  legal: splitPhrases("legal expenses, legal protection, legal claims"),
  glass: splitPhrases("windscreen, windshield, glass"),
  breakdown: splitPhrases("breakdown, broken down, roadside"),
  unrelated:
    splitPhrases(`fax, facsimile, complaint, complain, ombudsman, dispute, appeal, grievance, afca, authority, regulator,
    department of, commissioner, compensation scheme, claims scheme, fraud, cheatline, privacy, data protection, textphone, tty, tdd, relay,
    abn, acn, afsl, registered, registration, reference, policy number, policy no, claim number, account, box, legal advice,
    legal helpline, counselling, emergency contact, no claim, unhappy, not satisfied, council, bureau`),
  service: splitPhrases(
    "sales, quote, renew, cancel, change, customer service, customer care, enquiries, billing, payment, agent, broker",
  ),
  neutral: [
    ...NEUTRAL_WORDS,
    ...splitPhrases(`call, us, phone, telephone, tel, ph, t, number, no, line, helpline, hotline, freephone, toll free, free, contact,
      please, from, within, outside, abroad, overseas, uk, 24, 7, hour`),
  ],
};
