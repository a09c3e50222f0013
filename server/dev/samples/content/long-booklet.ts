import type { SampleBlock, SampleContent } from "../sample-content.ts";

const BENEFITS_PER_PAGE = 2;

// The two lengths are coprime, so every pairing of property and cause occurs before one repeats.
const PROPERTY_NAMES = [
  "furniture",
  "jewellery",
  "bicycles",
  "garden equipment",
  "musical instruments",
  "computers",
  "carpets",
  "kitchen appliances",
  "sports equipment",
  "works of art",
  "clothing",
  "cameras",
  "tools",
];
const CAUSE_NAMES = [
  "fire",
  "theft",
  "flood",
  "storm",
  "escape of water",
  "vandalism",
  "subsidence",
  "lightning",
  "falling trees",
  "leaking oil",
  "vehicle impact",
];

/** Returns a two-column booklet of exactly `pageCount` pages, with about 550 words on each. */
export function createLongBookletContent(pageCount: number): SampleContent {
  return {
    brand: "Tallowby",
    brandColor: "#27477d",
    title: "Home insurance policy booklet",
    footer: "Underwritten by Tallowby Insurance plc, 9 Chandlers Court, Leeds.",
    sections: Array.from({ length: pageCount }, (_, pageIndex) => ({
      columnCount: 2,
      blocks: Array.from({ length: BENEFITS_PER_PAGE }, (_, offset) =>
        createBenefit(pageIndex * BENEFITS_PER_PAGE + offset),
      ).flat(),
    })),
  };
}

function createBenefit(index: number): SampleBlock[] {
  const property = PROPERTY_NAMES[index % PROPERTY_NAMES.length];
  const cause = CAUSE_NAMES[index % CAUSE_NAMES.length];
  const limit = (2000 + 250 * index).toLocaleString("en-GB");
  return [
    { heading: `Section ${index + 1}: Loss of ${property} by ${cause}` },
    { subheading: "What is covered" },
    {
      paragraph: `We will pay up to £${limit} for loss of or damage to your ${property} caused by ${cause} during the period of insurance. We will decide whether to repair the item, replace it or pay you in cash.`,
    },
    {
      paragraph: `We will also pay the reasonable cost of moving and storing your ${property} while your home is being repaired.`,
    },
    { subheading: "What is not covered" },
    { paragraph: "We will not pay for:" },
    {
      list: [
        `loss or damage by ${cause} while your home has been unoccupied for more than ${30 + (index % 4) * 10} days in a row;`,
        `any ${property} that you hold or use for a business, trade or profession;`,
        "wear and tear, rust, damp or any other damage that happens gradually;",
        "the cost of replacing undamaged items that form part of a pair or set;",
        "loss or damage that happened before this policy started;",
        "any fall in value after an item has been repaired.",
      ],
    },
    { subheading: "Excess" },
    { paragraph: `You pay the first £${100 + (index % 5) * 50} of each claim under this section.` },
    { subheading: "Conditions" },
    {
      list: [
        `You must take reasonable care to protect your ${property} against ${cause}.`,
        "You must keep receipts, valuations or photographs that show what you owned.",
        "You must not arrange permanent repairs until we have agreed to them.",
        "If another policy covers the same loss, you must give us its details, and we will pay only our share of the claim.",
        "You must tell us if you move home.",
      ],
    },
    { subheading: "Making a claim" },
    {
      paragraph: `Call 0113 496 0288 within 30 days of discovering the damage. We may send a loss adjuster to inspect your ${property}.`,
    },
  ];
}
