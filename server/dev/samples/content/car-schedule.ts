import type { SampleBlock, SampleContent } from "../sample-content.ts";
import { getSamplePeriod } from "../sample-period.ts";

const REMAINING_DAYS = 12;

export const CAR_INSURER = {
  brand: "Fenwright",
  brandColor: "#a3283c",
  footer: "Fenwright Insurance Company Limited, 60 Wheelers Gate, Nottingham.",
};

export function createCarScheduleContent(today: Date): SampleContent {
  const period = getSamplePeriod(today, REMAINING_DAYS);
  const policyDetails: SampleBlock[] = [
    { heading: "Your policy details" },
    { paragraph: "Read this schedule together with your policy booklet and keep both safe." },
    {
      rows: [
        ["Policy number", "FW-MC-6120-7754"],
        ["Policyholder", "Ms Robin Ashdown"],
        ["Insurer", "Fenwright Insurance Company Limited"],
        ["Date of issue", period.issueDate],
        ["Cover starts", `00:01 on ${period.startDate}`],
        ["Cover ends", `23:59 on ${period.endDate}`],
        ["Type of cover", "Comprehensive"],
        ["Cover level", "Plus"],
      ],
    },
  ];
  return {
    ...CAR_INSURER,
    title: "Car insurance schedule",
    sections: [{ columnCount: 1, blocks: [...policyDetails, ...CAR_AND_PRICE] }],
  };
}

const CAR_AND_PRICE: SampleBlock[] = [
  { heading: "Your car" },
  {
    rows: [
      ["Make and model", "Corvane Tern 1.2 hatchback"],
      ["Registration number", "WR21 ZXQ"],
      ["Permitted use", "Social, domestic, pleasure and commuting"],
      ["Named driver", "Mr Sam Ashdown"],
    ],
  },
  { heading: "Your excesses" },
  {
    rows: [
      ["Compulsory excess", "£150"],
      ["Voluntary excess", "£200"],
      ["Windscreen replacement excess", "£95"],
    ],
  },
  { heading: "Optional extras" },
  {
    header: ["Optional cover", "On your policy"],
    rows: [
      ["Motor legal protection", "Included"],
      ["Breakdown cover", "Not included"],
    ],
  },
  { heading: "Your price" },
  {
    rows: [
      ["Annual premium, if paid in full", "£486.00"],
      ["If paid by monthly instalments", "12 monthly payments of £45.85"],
      ["Total payable by instalments", "£550.20"],
    ],
  },
  { paragraph: "Prices include Insurance Premium Tax. To make a claim, call 0115 496 0913." },
];
