import { splitPhrases } from "./phrase-list.ts";

/** Phrases that give a document's kind when they are in its title. */
export const DOCUMENT_TITLE_CUES = {
  amendment:
    splitPhrases(`amended, amendment, mid term adjustment, mid term change, policy change, change confirmation,
    confirmation of change, your change, change of vehicle, change of car, change of address, change to your policy, changes to your insurance, changes to your cover, endorsement schedule,
    revised schedule, revised declarations, revised policy schedule, updated schedule, updated policy schedule, updated certificate,
    policy alteration, policy endorsement, we have changed your, we have updated your, we changed your, we updated your`),
  renewal_notice: splitPhrases("renewal, renew"),
  schedule:
    splitPhrases(`schedule, declarations, certificate, confirmation of cover, confirmation of coverage, confirmation of insurance,
    policy confirmation, statement of insurance, cover note, policy details, evidence of insurance, proof of insurance`),
  summary:
    splitPhrases(`product information document, key facts, keyfacts, summary of benefits, policy summary, summary of cover,
    cover summary, product summary, product disclosure sheet, customer information sheet, key features, information statement`),
  neutral: splitPhrases(
    "renewal date, renewable term, yearly renewable, guaranteed renewable, schedule of benefits, benefit schedule",
  ),
};

/** Phrases that only an insurance document has. */
export const DECISIVE_POLICY_CUES =
  splitPhrases(`period of insurance, period of cover, policy period, coverage period, policy schedule,
  schedule of insurance, insurance schedule, certificate of insurance, certificate of motor insurance, declarations page, named insured,
  sum insured, sum assured, life assured, life insured, insured person, product disclosure statement, product information document,
  summary of benefits, this insurance, general exclusions, what is not covered, what is not insured, we do not cover`);

/** Phrases that an insurance document uses and a passing mention of insurance doesn't. */
export const POLICY_CUES =
  splitPhrases(`policy number, policy no, policyholder, policy holder, policy term, insurance certificate,
  insurance policy, the insured, underwritten, this policy, your policy, your insurance, your cover, your coverage, your premium,
  total premium, annual premium, monthly premium, policy premium, renewal premium, premium tax, your excess, policy excess,
  compulsory excess, voluntary excess, basic excess, standard excess, deductible, coinsurance, a claim, your claim, the claim, each claim,
  per claim, any claim, claims line, is covered, are covered, not covered, is insured, not insured, we will pay, we will not pay, we cover,
  we will cover, we insure, exclusions, endorsement, limit of liability, bodily injury, property damage, accidental damage,
  loss or damage, personal liability, legal liability, no claims, pre existing, waiting period, policy wording, policy document,
  cover starts, cover level, level of cover, renewal date, your schedule, the schedule, this cover, this coverage, this benefit,
  cover for, covered under, insured event, out of pocket, pds, current policy, you can claim, ready to renew, time to renew`);

export const INSURANCE_WORDS =
  splitPhrases(`insurance, assurance, policy, policyholder, premium, cover, coverage, claim, excess, deductible,
  coinsurance, exclusions, benefit, loss, liability`);

/** The phrases of each other kind of household paper. These papers often mention insurance. */
export const OTHER_DOCUMENT_CUES = Object.values({
  bankStatement: `bank statement, account statement, card statement, opening balance, closing balance, balance brought forward,
    balance carried forward, money in, money out, paid in, withdrawals, overdraft, credit limit, statement period`,
  tenancy: `tenancy agreement, lease agreement, rental agreement, residential lease, assured shorthold, tenant shall, tenant must,
    tenant agrees, landlord shall, landlord must, landlord agrees, security deposit, deposit protection, lessee, monthly rent`,
  utilityBill: `electricity bill, gas bill, energy bill, water bill, phone bill, broadband bill, council tax, meter reading, kwh,
    standing charge, unit rate, tariff, data allowance`,
  resume: `curriculum vitae, cv, work experience, professional experience, employment history, education, skills,
    references available, bachelor, bsc`,
  employment: `payslip, pay slip, pay stub, gross pay, net pay, tax code, national insurance, contract of employment,
    employment contract, annual leave, probationary period, tax return`,
  loan: "loan agreement, mortgage offer, mortgage statement, borrower shall, borrower must, early repayment charge",
  order:
    "order number, order confirmation, delivery address, shipping address, boarding pass, unit price, qty, booking confirmation",
}).map(splitPhrases);

/** Frequent English words of prose and of forms that other Latin-script languages don't share. */
export const COMMON_ENGLISH_WORDS = new Set(
  splitPhrases(`the, and, you, your, our, this, that, with, from, are, not, any, which, have, what, when, if, or, be, it, they, their,
    please, about, each, other, than, only, must, number, address, policy, policyholder, insurance, insured, insurer, cover, covered,
    coverage, claim, claims, excess, deductible, period, amount, payment, paid, year, month, monthly, annual, days, vehicle, damage,
    loss, liability, schedule, effective, renewal, expiry, property, account, balance, can, benefit, treatment, level, costs, expenses, fees, price,
    travel, contents, emergency, theft`),
);
