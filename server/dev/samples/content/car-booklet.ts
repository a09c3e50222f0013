import type { SampleBlock, SampleContent } from "../sample-content.ts";
import { CAR_INSURER } from "./car-schedule.ts";

export function createCarBookletContent(): SampleContent {
  return {
    ...CAR_INSURER,
    title: "Car insurance policy booklet",
    sections: [
      { columnCount: 1, blocks: INTRODUCTION },
      { columnCount: 2, blocks: [...COVER, ...GENERAL_TERMS] },
    ],
  };
}

const INTRODUCTION: SampleBlock[] = [
  { heading: "Welcome" },
  {
    paragraph:
      "This booklet, your schedule and your certificate of motor insurance form the contract between you and Fenwright Insurance Company Limited. Your schedule shows your cover level and any optional cover that you have bought.",
  },
  { heading: "Cover levels at a glance" },
  {
    header: ["Benefit", "Essential", "Plus", "Premier"],
    rows: [
      ["Damage to your car", "Market value", "Market value", "Market value"],
      ["Fire and theft", "Market value", "Market value", "Market value"],
      ["Windscreen", "Not covered", "Included", "Included"],
      ["Courtesy car", "Not covered", "Included", "Included"],
      ["Personal belongings", "£100", "£250", "£500"],
      ["Replacement keys", "£300", "£750", "£1,500"],
      ["Personal accident", "£2,500", "£5,000", "£10,000"],
      ["Medical expenses", "£100", "£200", "£400"],
    ],
  },
  { heading: "Definitions" },
  { subheading: "Approved repairer" },
  { paragraph: "A garage that we have chosen and authorised to repair your car." },
  { subheading: "Excess" },
  {
    paragraph:
      "The amount that you pay towards a claim. Your compulsory and voluntary excesses are added together.",
  },
  { subheading: "Market value" },
  {
    paragraph:
      "The cost of replacing your car with one of the same make, model, age, mileage and condition on the day of the loss.",
  },
  { subheading: "Territorial limits" },
  { paragraph: "The United Kingdom, the Channel Islands and the Isle of Man." },
  { subheading: "Your car" },
  { paragraph: "The vehicle described in your schedule, with its fitted accessories." },
];

const COVER: SampleBlock[] = [
  { heading: "1. Liability to other people" },
  { subheading: "What is covered" },
  {
    paragraph:
      "We will pay all sums that you are legally liable to pay for the death of or injury to other people after an accident involving your car. We will pay up to £20,000,000 for damage to their property.",
  },
  { subheading: "What is not covered" },
  { list: ["Damage to property that belongs to the person driving."] },
  { heading: "2. Damage to your car" },
  { subheading: "What is covered" },
  {
    paragraph:
      "If your car is damaged in an accident or by vandalism, we will repair it or pay its market value.",
  },
  { subheading: "What is not covered" },
  {
    list: [
      "Wear and tear, or loss of value after a repair.",
      "Mechanical or electrical failure.",
      "Damage to tyres from braking, punctures or cuts.",
      "Damage caused by putting the wrong fuel in your car.",
    ],
  },
  { heading: "3. Fire and theft" },
  { subheading: "What is covered" },
  {
    paragraph:
      "If your car is stolen, or is damaged by fire or attempted theft, we will repair it or pay its market value.",
  },
  { subheading: "What is not covered" },
  {
    list: [
      "Theft while your car is unlocked or the keys are left in it.",
      "Loss of your car through deception by someone posing as a buyer.",
    ],
  },
  { heading: "4. Windscreen" },
  { subheading: "What is covered" },
  {
    paragraph:
      "We will repair or replace a chipped or broken windscreen or window. A claim under this section does not affect your no claim discount.",
  },
  { subheading: "What is not covered" },
  { list: ["Sunroofs and panoramic glass roofs."] },
  { heading: "5. Courtesy car" },
  {
    paragraph:
      "We will provide a small courtesy car for up to 21 days while an approved repairer is repairing your car.",
  },
  { heading: "6. Personal belongings" },
  { subheading: "What is covered" },
  {
    paragraph:
      "We will pay up to the limit for your cover level for personal belongings in your car that are lost or damaged by an accident, fire or theft.",
  },
  { subheading: "What is not covered" },
  { list: ["Money, bank cards or tickets.", "Tools or goods that you carry for work."] },
  { heading: "7. Personal accident" },
  {
    paragraph:
      "We will pay the benefit for your cover level if you or your partner die, or lose a limb or your sight, as a result of an accident in your car.",
  },
  { heading: "8. Driving abroad" },
  {
    paragraph:
      "You are covered to drive your car in the European Union for up to 90 days in each period of insurance.",
  },
  { heading: "9. Motor legal protection (optional)" },
  { paragraph: "This section applies only if it is shown as included on your schedule." },
  {
    paragraph:
      "We will pay up to £100,000 of legal costs to recover your uninsured losses after an accident that was not your fault.",
  },
  { heading: "10. Breakdown cover (optional)" },
  { paragraph: "This section applies only if it is shown as included on your schedule." },
  {
    paragraph:
      "If your car breaks down, we will send a mechanic to the roadside or recover your car to the nearest garage.",
  },
];

const GENERAL_TERMS: SampleBlock[] = [
  { heading: "General exclusions" },
  { paragraph: "We will not pay any claim that arises while your car is being:" },
  {
    list: [
      "driven by anyone who is not named on your certificate;",
      "driven by anyone who is over the legal limit for alcohol or drugs;",
      "driven by anyone who does not hold a valid licence;",
      "used for racing, rallies or track days;",
      "used as a taxi or to make deliveries for payment.",
    ],
  },
  { heading: "General conditions" },
  {
    paragraph:
      "You must keep your car roadworthy and take reasonable care to protect it from loss or damage.",
  },
  {
    paragraph:
      "You must tell us before you modify your car, change your address or add a driver. A change may alter your premium.",
  },
  { heading: "How to make a claim" },
  {
    list: [
      "Call our claims line on 0115 496 0913.",
      "For glass damage, call our windscreen line on 0115 496 0477.",
      "You must tell us about any accident within 48 hours, even if you do not intend to claim.",
      "Take the name, address and registration number of every other driver involved.",
      "Do not admit that an accident was your fault.",
    ],
  },
  { heading: "Renewing your policy" },
  {
    paragraph:
      "We will write to you at least 21 days before your policy ends. It will renew automatically unless you ask us not to renew it.",
  },
  { heading: "Cancelling your policy" },
  {
    paragraph:
      "You may cancel at any time. If you have not claimed, we will refund the unused part of your premium. After the first 14 days we charge a £40 cancellation fee.",
  },
];
