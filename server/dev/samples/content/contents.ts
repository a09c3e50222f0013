import type { SampleBlock, SampleContent } from "../sample-content.ts";
import { getSamplePeriod } from "../sample-period.ts";

const REMAINING_DAYS = 146;

export function createContentsContent(today: Date): SampleContent {
  const period = getSamplePeriod(today, REMAINING_DAYS);
  const schedule: SampleBlock[] = [
    { heading: "Policy schedule" },
    {
      rows: [
        ["Policy number", "TH/C/90417365"],
        ["Policyholder", "Ms Robin Ashdown"],
        ["Insured address", "18 Juniper Walk, Bristol, BS99 4ZZ"],
        ["Insurer", "Tallowby Insurance plc"],
        ["Period of insurance", `From ${period.startDate} to ${period.endDate}`],
        ["Total annual premium", "£168.00"],
        ["Policy excess", "£250"],
        ["Escape of water excess", "£400"],
      ],
    },
  ];
  return {
    brand: "Tallowby",
    brandColor: "#27477d",
    title: "Home contents insurance: your schedule and policy wording",
    footer: "Tallowby Insurance plc, 9 Chandlers Court, Leeds. Registered in England.",
    sections: [
      { columnCount: 1, blocks: [...schedule, ...SUMS_INSURED] },
      { columnCount: 1, blocks: COVER },
      { columnCount: 1, blocks: GENERAL_TERMS },
    ],
  };
}

const SUMS_INSURED: SampleBlock[] = [
  { heading: "Your cover" },
  {
    header: ["Section", "Status", "Sum insured"],
    rows: [
      ["Contents in your home", "Included", "£50,000"],
      ["Personal possessions", "Included", "£3,000"],
      ["Personal liability", "Included", "£2,000,000"],
      ["Family legal protection", "Not selected", "–"],
    ],
  },
  { heading: "Limits within your cover" },
  {
    header: ["Item", "The most we will pay"],
    rows: [
      ["Valuables in your home", "£12,000"],
      ["Any one valuable", "£2,000"],
      ["Money in your home", "£500"],
      ["Contents in a shed or garage", "£2,500"],
      ["Alternative accommodation", "£10,000"],
    ],
  },
  {
    paragraph:
      "Please check that the sum insured is enough to replace all of your contents as new, and tell us if you move home.",
  },
];

const COVER: SampleBlock[] = [
  { heading: "Section A: Contents in your home" },
  { subheading: "What we cover" },
  { paragraph: "We will pay for loss of or damage to your contents in your home caused by:" },
  {
    list: [
      "fire, smoke, explosion or lightning;",
      "storm or flood;",
      "theft or attempted theft;",
      "water escaping from a pipe, tank or household appliance.",
    ],
  },
  {
    paragraph:
      "We will pay up to £10,000 for alternative accommodation while your home cannot be lived in after insured damage.",
  },
  { paragraph: "We will pay up to £750 to replace your locks if your keys are lost or stolen." },
  { paragraph: "We will pay up to £300 for food that spoils because your freezer stops working." },
  { subheading: "What we do not cover" },
  {
    list: [
      "Theft or escape of water while your home is unoccupied.",
      "Theft by a lodger, tenant or paying guest.",
      "Damage caused by pets chewing, scratching or fouling.",
    ],
  },
  { heading: "Section B: Personal possessions away from home" },
  { subheading: "What we cover" },
  {
    paragraph:
      "We will pay up to £3,000 for theft of, accidental loss of or accidental damage to your personal possessions while they are away from your home, anywhere in the world.",
  },
  {
    paragraph:
      "Mobile phones are covered against theft, loss and accidental damage for up to £1,500 each.",
  },
  { subheading: "What we do not cover" },
  {
    list: [
      "Theft from an unattended vehicle, unless the item was hidden in a locked boot.",
      "Sports equipment while it is being used.",
      "Items that have been outside the United Kingdom for more than 60 days in a row.",
    ],
  },
  { heading: "Section C: Personal liability" },
  { subheading: "What we cover" },
  {
    paragraph:
      "We will pay up to £2,000,000 that you become legally liable to pay, as a private individual, for accidental injury to another person or damage to their property.",
  },
  { subheading: "What we do not cover" },
  { list: ["Liability arising from a business, or from owning or using a motor vehicle."] },
  { heading: "Section D: Family legal protection (optional)" },
  { paragraph: "This section applies only if your schedule shows that you have selected it." },
  {
    paragraph:
      "We will pay up to £50,000 of legal costs in a dispute about your employment or about goods that you have bought.",
  },
];

const GENERAL_TERMS: SampleBlock[] = [
  { heading: "General exclusions" },
  { paragraph: "This policy does not cover:" },
  {
    list: [
      "wear and tear, damp, rot or anything else that happens gradually;",
      "electrical or mechanical breakdown;",
      "damage caused by moths, insects or vermin;",
      "loss or damage that you or your family cause deliberately;",
      "war, terrorism or radioactive contamination.",
    ],
  },
  { heading: "Definitions" },
  { subheading: "Contents" },
  { paragraph: "Household goods, furniture and belongings that you or your family own." },
  { subheading: "Personal possessions" },
  {
    paragraph:
      "Things that you normally wear or carry, including luggage, clothing, jewellery, mobile phones and laptops.",
  },
  { subheading: "Unoccupied" },
  { paragraph: "Not lived in by you or your family for more than 45 days in a row." },
  { subheading: "Valuables" },
  { paragraph: "Jewellery, watches, works of art and collections of stamps or coins." },
  { heading: "How to claim" },
  {
    list: [
      "Call our claims helpline on 0113 496 0288. It is open day and night.",
      "You must tell us within 30 days of discovering the loss or damage.",
      "You must report a theft to the police within 24 hours.",
      "Do not throw away damaged items until we have had the chance to inspect them.",
    ],
  },
  { heading: "Your right to cancel" },
  {
    paragraph:
      "You may cancel within 14 days of the start date for a full refund. After that we will refund the unused part of your premium, less a £20 administration fee.",
  },
];
