import { answerQuestion } from "../src/analysis/answering/answer-question.ts";
import { buildPolicyIndex } from "../src/analysis/answering/policy-index.ts";
import { loadWordVectors } from "../src/analysis/answering/word-vectors.ts";
import { readCoverage } from "./coverage.ts";

export const TODAY = "2026-03-01";
export const wordVectors = await loadWordVectors();

/** Reads a policy from markup, as `readCoverage` takes it. `overrides` apply to its profile. */
export function createAnswerablePolicy(type, content, overrides = {}) {
  const { facts, clauses, items, tiers, scheduledTier, pages } = readCoverage(type, content);
  const fieldValues = Object.entries(facts.fields).map(([name, field]) => [
    name,
    field?.value ?? null,
  ]);
  return {
    profile: {
      ...Object.fromEntries(fieldValues),
      id: type,
      name: facts.suggestedName,
      type,
      subtype: null,
      selectedTier: null,
      correctedFields: [],
      ...overrides,
    },
    index: buildPolicyIndex({ ...facts, clauses, items, tiers, scheduledTier }),
    previousVersionIndex: null,
    pages,
  };
}

export function askQuestion(question, policies, overrides = {}) {
  return answerQuestion({
    question,
    previousSubject: null,
    policies: [policies].flat(),
    today: TODAY,
    wordVectors,
    ...overrides,
  });
}

export const TRAVEL_SCHEDULE = `# Travel insurance policy schedule
Insurer: Fernhollow Insurance Ltd
Policy number: FH-771204
Start date: 1 January 2026
End date: 31 December 2026
Annual premium: £96.00
Excess: £80`;

const TRAVEL_BOOKLET = `# Travel insurance policy wording
## Definitions
**Unattended** means out of your sight or beyond your reach.
**Insurer** means Fernhollow Insurance Ltd.
## Section 1: Medical expenses
### What is covered
We will pay up to £5,000,000 for medical treatment if you fall ill or are injured on a trip.
### What is not covered
- Cosmetic surgery.
## Section 2: Baggage
### What is covered
We will pay up to £1,200 for theft of or damage to your baggage.
### What is not covered
- Theft of baggage left unattended in a public place.
## Section 3: Travel delay
### What is covered
We will pay £30 for each 12 hours that your flight is delayed.
## Section 4: Winter sports (optional cover)
### What is covered
We will pay up to £600 for the hire of ski equipment.
## General exclusions
We will not pay for claims caused by:
- your use of alcohol or drugs;
- scuba diving, unless you are with a qualified instructor;
- war or terrorism.
## Making a claim
To make a claim, call our claims line on 020 7946 0555.
You must tell us about a claim within 28 days.
## Cancelling your policy
You may cancel this policy within 14 days and we will refund your premium.
We recommend that you buy other cover before you cancel your cruise.`;

export function createTravelPolicy(overrides = {}) {
  const documents = [
    { markup: TRAVEL_SCHEDULE, kind: "schedule" },
    { markup: TRAVEL_BOOKLET, kind: "booklet" },
  ];
  return createAnswerablePolicy("travel", documents, overrides);
}

const CAR_BOOKLET = `# Car insurance policy wording
## Section 1: Fire and theft
### What is covered
We will pay for loss of or damage to your car caused by fire or theft.
### What is not covered
- Theft if your car is left unlocked.
## Section 2: Windscreen
### What is covered
We will pay for the repair of a broken windscreen.
You must pay an excess of £25 for each windscreen claim.
## Section 3: Personal belongings
### What is covered
We will pay up to £200 for theft of a laptop or mobile phone.`;

export function createCarPolicy(overrides = {}) {
  return createAnswerablePolicy("car", CAR_BOOKLET, overrides);
}

const HOME_BOOKLET = `# Home insurance policy wording
## Section 1: Storm
### What is covered
We will pay for damage to your buildings caused by storm.
### What is not covered
- Storm damage to fences and gates.
## Section 2: Escape of water
### What is covered
We will pay for damage caused by escape of water from a pipe or tank.
## Section 3: Theft
### What is covered
- We will pay up to £900 for theft of a mobile phone.
- We will pay up to £300 for theft of your keys.
### What is not covered
- Theft of motor vehicles.
## General exclusions
We will not pay for damage caused by flood.`;

export function createHomePolicy(overrides = {}) {
  return createAnswerablePolicy("home", HOME_BOOKLET, overrides);
}
