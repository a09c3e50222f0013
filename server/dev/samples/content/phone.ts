import type { SampleBlock, SampleContent } from "../sample-content.ts";
import { getSamplePeriod } from "../sample-period.ts";

const REMAINING_DAYS = 240;

export function createPhoneContent(today: Date): SampleContent {
  const period = getSamplePeriod(today, REMAINING_DAYS);
  const schedule: SampleBlock[] = [
    { heading: "Your schedule" },
    {
      rows: [
        ["Policy number", "QM-5508-2196"],
        ["Policyholder", "Ms Robin Ashdown"],
        ["Insured device", "Aster 12 Pro mobile phone, 256 GB"],
        ["Underwritten by", "Quillmere Insurance Limited"],
        ["Start date", period.startDate],
        ["End date", period.endDate],
        ["Monthly premium", "£8.99, collected by Direct Debit"],
        ["Excess", "£50 for each claim"],
      ],
    },
  ];
  return {
    brand: "Quillmere",
    brandColor: "#5b3fb5",
    title: "Mobile phone insurance: schedule and terms",
    footer: "Quillmere Insurance Limited, 27 Foundry Row, Manchester. Registered in England.",
    sections: [
      { columnCount: 1, blocks: [...schedule, ...COVER] },
      { columnCount: 1, blocks: GENERAL_TERMS },
    ],
  };
}

const COVER: SampleBlock[] = [
  { heading: "What you are covered for" },
  { subheading: "Theft" },
  {
    paragraph:
      "If your phone is stolen anywhere in the world, we will replace it, up to a value of £1,000.",
  },
  { subheading: "Loss" },
  {
    paragraph: "If you accidentally lose your phone, we will replace it, up to a value of £1,000.",
  },
  { subheading: "Accidental damage" },
  {
    paragraph:
      "We will pay up to £1,000 to repair or replace your phone if it is accidentally damaged, including a cracked screen or liquid damage.",
  },
  { subheading: "Breakdown" },
  {
    paragraph:
      "We will repair your phone if it suffers an electrical or mechanical breakdown after the manufacturer's warranty has ended.",
  },
  { heading: "What you are not covered for" },
  { paragraph: "We will not pay for:" },
  {
    list: [
      "theft of a phone that you left unattended in a public place;",
      "theft from a vehicle, unless it was locked and the phone was out of sight;",
      "scratches, dents or other cosmetic damage that does not stop the phone from working;",
      "wear and tear, including a battery that gradually holds less charge;",
      "photos, apps or other data stored on the phone;",
      "repairs by anyone whom we have not approved.",
    ],
  },
  { heading: "Limits" },
  {
    paragraph:
      "The most we will pay for any one claim is £1,000. You can make up to two claims in any 12 months.",
  },
];

const GENERAL_TERMS: SampleBlock[] = [
  { heading: "Making a claim" },
  {
    list: [
      "Call our claims line on 0161 496 0742 within 14 days of discovering the incident.",
      "If your phone is lost or stolen, you must ask your network to block it within 24 hours.",
      "Report a theft to the police and keep the crime reference number.",
      "We will ask for proof that you own the phone, such as a receipt or your airtime contract.",
    ],
  },
  { heading: "Replacement phones" },
  {
    paragraph:
      "A replacement may be a refurbished phone of the same model. If that model is not available, we will send one with similar features.",
  },
  { heading: "Words with special meanings" },
  { subheading: "Accidental damage" },
  { paragraph: "Sudden and unexpected damage that stops your phone from working normally." },
  { subheading: "Unattended" },
  { paragraph: "Not within your sight and arm's reach." },
  { heading: "Cancelling your policy" },
  {
    paragraph:
      "You can cancel at any time by writing to help@quillmere.example. There is no cancellation fee, and your cover ends on the last day of the month that you have paid for.",
  },
];
