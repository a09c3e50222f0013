import { describe, expect, it } from "vitest";
import {
  containsMoney,
  endsMidPhrase,
  endsSentence,
  isValueText,
  startsInLowercase,
  startsWithLabel,
  startsWithLimit,
} from "./text-patterns.ts";

describe.each([
  {
    predicate: startsInLowercase,
    accepted: ["and theft", '"insured" persons', "(see below)"],
    rejected: ["Fire", "£50", ""],
  },
  {
    predicate: startsWithLabel,
    accepted: ["Policy no.: 12", "Insurer:"],
    rejected: ["at 10:30", "Fire and theft"],
  },
  {
    predicate: startsWithLimit,
    accepted: ["up to $40 a day", "Max. £500", "maximum 30 days"],
    rejected: ["up to the sum insured", "£20 up to £200"],
  },
  {
    predicate: endsSentence,
    accepted: ["by fire.", "pay for:", "a flood; or", '"home".', "(below).*"],
    rejected: ["fire or", "theft"],
  },
  {
    predicate: endsMidPhrase,
    accepted: ["caused by", "fire,", "acci-", "fire and"],
    rejected: ["a flood; or", "Baggage", "Plan A"],
  },
  {
    predicate: containsMoney,
    accepted: ["up to £500", "1.000,50 €", "R150 000", "Rs. 900"],
    rejected: ["Section 4", "in £ sterling"],
  },
  {
    predicate: isValueText,
    accepted: [
      "£1,000 per item",
      "12 months",
      "Not covered",
      "Nil",
      "-",
      "HM-204418",
      ": Ann Reed",
      "See schedule",
    ],
    rejected: ["Baggage", "No claims discount", "Each full day of delay earns a benefit of £50"],
  },
])("$predicate.name", ({ predicate, accepted, rejected }) => {
  it.each(accepted)("accepts %j", (text) => {
    expect(predicate(text)).toBe(true);
  });

  it.each(rejected)("rejects %j", (text) => {
    expect(predicate(text)).toBe(false);
  });
});
