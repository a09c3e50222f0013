import type { SampleBlock, SampleContent } from "../sample-content.ts";
import { getSamplePeriod, type SamplePeriod } from "../sample-period.ts";

const REMAINING_DAYS = 32;

/** What differs between the two years of the travel policy. */
interface TravelTerms {
  period: SamplePeriod;
  premium: string;
  excess: string;
  cancellationLimit: string;
  lastBenefit: { title: string; limit: string; cover: string; exclusion: string };
}

export function createTravelContent(today: Date): SampleContent {
  return createContent({
    period: getSamplePeriod(today, REMAINING_DAYS),
    premium: "£84.00",
    excess: "£75",
    cancellationLimit: "£3,000",
    lastBenefit: {
      title: "Winter sports",
      limit: "£750",
      cover:
        "We will pay up to £750 for your skis, snowboard and unused lift pass if you have an accident on a winter sports holiday.",
      exclusion: "Skiing or snowboarding off-piste without a qualified guide.",
    },
  });
}

export function createTravelRenewalContent(today: Date): SampleContent {
  return createContent({
    period: getSamplePeriod(today, REMAINING_DAYS, 1),
    premium: "£94.80",
    excess: "£100",
    cancellationLimit: "£4,000",
    lastBenefit: {
      title: "Missed departure",
      limit: "£600",
      cover:
        "We will pay up to £600 for extra travel and accommodation if you miss your departure because public transport fails to run on time.",
      exclusion: "A journey for which you did not allow enough time to check in.",
    },
  });
}

function createContent(terms: TravelTerms): SampleContent {
  return {
    brand: "Northlark",
    brandColor: "#0b6e7a",
    title: "Annual multi-trip travel insurance: schedule and policy wording",
    footer: "Northlark Insurance Limited, 4 Compass Quay, Bristol. Registered in England.",
    sections: [
      { columnCount: 1, blocks: createSchedule(terms) },
      { columnCount: 1, blocks: createCoverSections(terms) },
      { columnCount: 1, blocks: GENERAL_TERMS },
    ],
  };
}

function createSchedule(terms: TravelTerms): SampleBlock[] {
  return [
    { heading: "Your policy schedule" },
    {
      paragraph:
        "Thank you for choosing Northlark. Please check the details below and take this document with you when you travel.",
    },
    {
      rows: [
        ["Policy number", "NLT-7730-4821"],
        ["Policyholder", "Ms Robin Ashdown"],
        ["Address", "18 Juniper Walk, Bristol, BS99 4ZZ"],
        ["Insurer", "Northlark Insurance Limited"],
        ["Date of issue", terms.period.issueDate],
        ["Period of insurance", `${terms.period.startDate} to ${terms.period.endDate}`],
        ["Area of travel", "Europe"],
        ["Annual premium", `${terms.premium} including Insurance Premium Tax`],
        ["Excess", `${terms.excess} per person, per claim`],
      ],
    },
    { heading: "Table of benefits" },
    { paragraph: "These limits apply to each insured person on each trip." },
    {
      header: ["Benefit", "Limit"],
      rows: [
        ["Emergency medical expenses", "£10,000,000"],
        ["Emergency dental treatment", "£350"],
        ["Cancellation", terms.cancellationLimit],
        ["Baggage", "£1,500"],
        ["Single item limit", "£300"],
        ["Personal money", "£250"],
        ["Travel delay", "£250"],
        ["Personal liability", "£2,000,000"],
        [terms.lastBenefit.title, terms.lastBenefit.limit],
      ],
    },
    { heading: "Before you travel" },
    {
      paragraph:
        "Each trip must start and end in the United Kingdom and last no longer than 31 days. You must tell us about any change in your health before you book a trip.",
    },
  ];
}

function createCoverSections({ cancellationLimit, lastBenefit }: TravelTerms): SampleBlock[] {
  return [
    { heading: "Section 1: Emergency medical expenses" },
    { subheading: "What is covered" },
    {
      list: [
        "We will pay up to £10,000,000 for emergency medical treatment, and to bring you home, if you fall ill or are injured abroad.",
        "We will pay up to £350 for emergency dental treatment to relieve sudden pain.",
      ],
    },
    { subheading: "What is not covered" },
    { list: ["Treatment that can reasonably wait until you return home."] },
    { heading: "Section 2: Cancellation" },
    { subheading: "What is covered" },
    {
      paragraph: `We will pay up to ${cancellationLimit} for unused travel and accommodation if you have to cancel your trip because of illness, injury, redundancy or the death of a close relative.`,
    },
    { subheading: "What is not covered" },
    { list: ["Cancelling because you no longer want to travel."] },
    { heading: "Section 3: Baggage and money" },
    { subheading: "What is covered" },
    {
      list: [
        "We will pay up to £1,500 (£300 for any one item) if your baggage is lost, stolen or damaged during your trip.",
        "We will pay up to £250 if your personal money is stolen while you are carrying it.",
      ],
    },
    { subheading: "What is not covered" },
    {
      list: [
        "Baggage left unattended in a place to which the public has access.",
        "Valuables packed in luggage that you check in with an airline.",
      ],
    },
    { heading: "Section 4: Travel delay" },
    { subheading: "What is covered" },
    {
      paragraph:
        "We will pay £25 for each full 12 hours that your flight, ferry or train is delayed, up to £250.",
    },
    { subheading: "What is not covered" },
    { list: ["A strike that had been announced before you booked your trip."] },
    { heading: "Section 5: Personal liability" },
    { subheading: "What is covered" },
    {
      paragraph:
        "We will pay up to £2,000,000 if you are legally liable for accidentally injuring someone or damaging their property during your trip.",
    },
    { subheading: "What is not covered" },
    { list: ["Liability arising from your work or from your use of a motor vehicle."] },
    { heading: `Section 6: ${lastBenefit.title}` },
    { subheading: "What is covered" },
    { paragraph: lastBenefit.cover },
    { subheading: "What is not covered" },
    { list: [lastBenefit.exclusion] },
  ];
}

const GENERAL_TERMS: SampleBlock[] = [
  { heading: "General exclusions" },
  { paragraph: "We will not pay any claim that results from:" },
  {
    list: [
      "a pre-existing medical condition, unless we have agreed in writing to cover it;",
      "your being under the influence of alcohol or of drugs that a doctor did not prescribe;",
      "travel to a country or area against government advice;",
      "mountaineering, skydiving or scuba diving deeper than 18 metres;",
      "war, invasion or civil unrest.",
    ],
  },
  { heading: "Definitions" },
  { subheading: "Baggage" },
  { paragraph: "Your suitcases, clothing and the personal belongings that you take on a trip." },
  { subheading: "Close relative" },
  { paragraph: "Your partner, parent, child, brother, sister, grandparent or grandchild." },
  { subheading: "Excess" },
  { paragraph: "The first part of each claim, which you pay yourself." },
  { subheading: "Pre-existing medical condition" },
  {
    paragraph:
      "An illness or injury for which you had advice, medication or treatment in the two years before you booked your trip.",
  },
  { subheading: "Unattended" },
  {
    paragraph:
      "Out of your sight, or too far away for you to stop someone from taking your property.",
  },
  { subheading: "Valuables" },
  { paragraph: "Jewellery, watches, cameras, laptops and tablets." },
  { heading: "How to make a claim" },
  {
    list: [
      "To make a claim, call our claims team on 020 7946 0321 or visit northlark.example/claims.",
      "In a medical emergency abroad, call our 24-hour assistance line on +44 20 7946 0654.",
      "You must tell us about your claim within 31 days of returning home.",
      "You must report any theft to the local police within 24 hours and get a written report.",
      "Keep your receipts, tickets and medical reports, as we may ask to see them.",
    ],
  },
  { heading: "Cancelling this policy" },
  {
    paragraph:
      "You may cancel this policy within 14 days of receiving it. We will refund your premium in full if you have not travelled or made a claim.",
  },
  { heading: "Complaints" },
  {
    paragraph:
      "If we have let you down, write to the Customer Care Manager at 4 Compass Quay, Bristol. We aim to reply within five working days.",
  },
];
