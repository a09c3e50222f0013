import type { SampleBlock, SampleContent } from "../sample-content.ts";
import { getSamplePeriod } from "../sample-period.ts";

const REMAINING_DAYS = 205;

export function createPetContent(today: Date): SampleContent {
  const period = getSamplePeriod(today, REMAINING_DAYS);
  const schedule: SampleBlock[] = [
    { heading: "Schedule of insurance" },
    {
      rows: [
        ["Policy number", "BW-P-3391-0587"],
        ["Policyholder", "Mr Sam Ashdown"],
        ["Pet's name", "Biscuit"],
        ["Breed", "Border Terrier (dog)"],
        ["Insurer", "Bramblewick Insurance Limited"],
        ["Policy period", `${period.startDate} to ${period.endDate}`],
        ["Premium", "£27.40 a month"],
        ["Excess", "£110 for each condition, each year"],
      ],
    },
  ];
  return {
    brand: "Bramblewick",
    brandColor: "#3d6b35",
    title: "Lifetime pet insurance: schedule and policy terms",
    footer: "Bramblewick Insurance Limited, 2 Orchard Yard, Reading. Registered in England.",
    sections: [
      { columnCount: 1, blocks: [...schedule, ...BENEFITS] },
      { columnCount: 1, blocks: TERMS },
    ],
  };
}

const BENEFITS: SampleBlock[] = [
  { heading: "Your benefits" },
  {
    header: ["Benefit", "Maximum each year"],
    rows: [
      ["Vet fees", "£7,000"],
      ["Complementary treatment", "£750"],
      ["Third party liability", "£1,000,000"],
      ["Advertising and reward", "£500"],
      ["Boarding fees", "£600"],
    ],
  },
  {
    paragraph:
      "Once your pet is nine years old, you also pay 20% of each claim for vet fees after the excess.",
  },
  { heading: "How to claim" },
  {
    list: [
      "Call our claims team on 0118 496 0365, or ask your vet to send us the claim.",
      "You must send us your claim within 90 days of the first treatment.",
      "We will need the itemised invoice and your pet's medical history.",
    ],
  },
];

const TERMS: SampleBlock[] = [
  { heading: "Vet fees" },
  { subheading: "We will pay" },
  {
    list: [
      "Up to £7,000 each year for a vet to treat your pet's illness or injury.",
      "Up to £750 for physiotherapy or hydrotherapy that your vet recommends.",
      "Dental treatment that your pet needs because of an accident.",
    ],
  },
  { subheading: "We will not pay" },
  {
    list: [
      "For a pre-existing condition.",
      "For an illness that first shows signs within 14 days of the start of your first policy year.",
      "For vaccinations, flea and worm treatments, neutering or other routine care.",
      "For costs that arise from pregnancy or giving birth.",
      "For cremation or burial.",
    ],
  },
  { heading: "Third party liability" },
  { subheading: "We will pay" },
  {
    paragraph:
      "Up to £1,000,000 if your dog injures someone or damages their property and you are legally responsible.",
  },
  { subheading: "We will not pay" },
  { paragraph: "For injury to you or to anyone who lives with you." },
  { heading: "If your pet goes missing" },
  {
    paragraph:
      "We will pay up to £500 for local advertising and a reward if your pet is lost or stolen.",
  },
  { heading: "Boarding fees" },
  {
    paragraph:
      "We will pay up to £600 for a licensed kennel if you are in hospital for more than four days in a row.",
  },
  { heading: "Definitions" },
  { subheading: "Pre-existing condition" },
  {
    paragraph: "An illness or injury that showed signs before your pet was first insured with us.",
  },
  { subheading: "Vet" },
  { paragraph: "A veterinary surgeon who is registered to practise in the United Kingdom." },
  { heading: "Cancellation" },
  {
    paragraph:
      "You may cancel this policy at any time. Payments for a continuing condition stop on the day that the policy ends.",
  },
];
