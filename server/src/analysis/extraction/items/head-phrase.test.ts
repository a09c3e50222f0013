import { describe, expect, it } from "vitest";
import { findHeadPhrase } from "./head-phrase.ts";

describe("findHeadPhrase", () => {
  it.each([
    ["We will not pay for any loss or damage caused directly or indirectly by frost.", "Frost"],
    ["We will pay up to £500 for the cost of garden plants.", "Garden plants"],
    ["We'll pay up to £40 per day up to £400 for hired skis.", "Hired skis"],
    ["Gradual damage, such as rust or rot.", "Gradual damage"],
    ["Theft from a van, unless it was locked;", "Theft from a van"],
    ["Any claim where the alarm was off.", "If the alarm was off"],
    ["Loss, theft of or damage to your golf clubs.", "Lost, stolen or damaged golf clubs"],
    ["Drones are not covered.", "Drones"],
    ["TREATMENT IN NEW ZEALAND", "Treatment in New Zealand"],
    [
      "Stamps, coins, medals, banknotes, gift cards, lottery tickets, share certificates and deeds.",
      "Stamps, coins, medals, banknotes, gift cards and more",
    ],
  ])("titles %j as %j", (statement, expected) => {
    expect(findHeadPhrase(statement)).toEqual({ text: expected, isComplete: true });
  });

  it("marks a phrase that lost its narrowing clause as incomplete", () => {
    const phrase = findHeadPhrase(
      "Garden furniture that was left outside overnight between the first of November and Easter",
    );

    expect(phrase).toEqual({ text: "Garden furniture", isComplete: false });
  });

  it.each(["Any loss or damage caused by:", "Your premium may rise after a claim.", "Enhanced to"])(
    "finds no title in %j",
    (statement) => {
      expect(findHeadPhrase(statement)).toBeNull();
    },
  );
});
