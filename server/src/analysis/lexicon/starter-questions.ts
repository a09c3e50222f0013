import type { PolicySubtype, PolicyType } from "../policy.types.ts";

const HOME_QUESTIONS = [
  "Am I covered if a pipe bursts?",
  "Am I covered for a break-in?",
  "What's the limit for jewellery?",
  "Is flooding covered?",
];

/** What people most often ask about each product, most common first. */
export const STARTER_QUESTIONS: Record<PolicyType | PolicySubtype, string[]> = {
  home: HOME_QUESTIONS,
  contents: HOME_QUESTIONS,
  car: [
    "Is a cracked windscreen covered?",
    "Am I covered if my car is stolen?",
    "Do I get a courtesy car?",
    "Can I drive abroad?",
  ],
  travel: [
    "Am I covered if my luggage is stolen?",
    "What if my flight is delayed?",
    "Can I claim if I cancel my trip?",
    "Is skiing covered?",
  ],
  health: [
    "Is dental treatment covered?",
    "Is physiotherapy covered?",
    "Are pre-existing conditions covered?",
    "Is an ambulance covered?",
  ],
  life: [
    "Who gets the money if I die?",
    "Is terminal illness covered?",
    "What if I miss a payment?",
  ],
  liability: ["Am I covered if I injure someone?", "Are legal costs covered?"],
  pet: [
    "What's the limit for vet fees?",
    "Is my pet's dental treatment covered?",
    "Are my pet's vaccinations covered?",
  ],
  other: ["Is theft covered?", "Is accidental damage covered?"],
  phone: ["Am I covered if my phone is stolen?", "What if I drop my phone?"],
  gadget: ["Am I covered if my gadget is stolen?", "Is liquid damage covered?"],
  bicycle: ["Am I covered if my bike is stolen?", "Is my bike covered abroad?"],
  breakdown: ["What if my car breaks down at home?", "Is towing covered?"],
  legal_expenses: ["What's the limit for legal costs?", "Are contract disputes covered?"],
  home_emergency: ["What if my boiler breaks down?", "Are blocked drains covered?"],
};

/** Questions that suit any policy. */
export const GENERAL_QUESTIONS = [
  "What's my excess?",
  "How do I claim?",
  "What isn't covered?",
  "When does my cover end?",
  "What am I covered for?",
  "How much do I pay?",
];
