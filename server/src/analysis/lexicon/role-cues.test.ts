import { describe, expect, it } from "vitest";
import { EXCLUSION_ENTRY } from "./entry-cues.ts";
import { findSentenceRole, OPTIONAL_WORDING } from "./role-cues.ts";

describe("findSentenceRole", () => {
  it.each([
    ["We'll pay to replace your locks.", "cover"],
    ["The Company shall indemnify the Insured against fire.", "cover"],
    ["If the premium is not paid by card, we will cover the bank's charge.", "cover"],
    ["This insurance will pay up to the limit of cover for a lost passport.", "cover"],
    ["Subject to the limit of liability, we will pay for towing.", "cover"],
    ["Mobile phones are covered against theft.", "cover"],
    ["Northlark will pay for a lost ticket.", "cover"],
    ["Your garden cover also extends to ponds.", "cover"],
    ["You have cover for a stolen mower.", "cover"],
    ["Hydrotherapy is eligible for reimbursement.", "cover"],
    ["The Insured Person shall be reimbursed for crutches.", "cover"],
    ["Indemnity is granted for hired marquees.", "cover"],
    ["We'll help with the cost of posters.", "cover"],
    ["Hedges are now covered.", "cover"],
    ["The Company hereby agrees to make good the lost rent.", "cover"],
    ["The Music Lessons Saver benefit will pay a tutor.", "cover"],
    ["No liability shall attach to the Company for bullion.", "exclusion"],
    ["Sinkholes aren't part of this policy.", "exclusion"],
    ["We no longer cover kayaks.", "exclusion"],
    ["We've removed cover for kayaks.", "exclusion"],
    ["Cover for theft ceases once the shop is empty.", "exclusion"],
    ["Veneers are not a covered benefit.", "exclusion"],
    ["The Company shall not entertain claims for toiletries.", "exclusion"],
    ["Ferry fares are at your own expense.", "exclusion"],
    ["We won't pay more than our legal minimum if the driver is drunk.", "exclusion"],
    ["Your excess is going up to £300.", "excess"],
    ["The proceeds will be paid to your estate.", "cover"],
    ["Northlark will not pay for a lost ticket.", "exclusion"],
    ["Coverage under this Part will not apply to trailers.", "exclusion"],
    ["Cover is not available for houseboats.", "exclusion"],
    ["In no event shall we be liable for stored fuel.", "exclusion"],
    ["Underwriters shall have no liability for jet skis.", "exclusion"],
    ["Sprains do not qualify.", "exclusion"],
    ["Key cover is no longer included.", "exclusion"],
    ["Hair loss is not something your plan covers.", "exclusion"],
    ["Our liability will be limited to a refund of premiums.", "exclusion"],
    ["We won't pay for cracked tiles.", "exclusion"],
    ["We don't provide Towing Coverage for any trailer.", "exclusion"],
    ["There is no cover for drones.", "exclusion"],
    ["Excludes garden ponds.", "exclusion"],
    ["Zip Line Liability Exclusion", "exclusion"],
    ["The most we will pay is £500.", "limit"],
    ["We will not pay more than £500.", "limit"],
    ["The first £150 of each claim.", "excess"],
    ["You must tell us within 30 days.", "condition"],
    ["This exclusion does not apply to guide dogs.", "condition"],
    ["No excess applies to glass.", "condition"],
  ])("reads %j as %s", (sentence, expected) => {
    expect(findSentenceRole(sentence)).toBe(expected);
  });

  it.each([
    "Your discount falls after we pay a claim.",
    "Costs that are not covered by the state scheme",
    "See the section 'What is not covered'.",
    "Frost damage (though we do cover frozen pipes)",
    "You will not receive a refund.",
    "We will give you a copy of the report.",
  ])("finds no role of its own in %j", (sentence) => {
    expect(findSentenceRole(sentence)).toBeNull();
  });
});

describe("OPTIONAL_WORDING", () => {
  it.each([
    ["This section applies only if your schedule shows it.", true],
    ["If you have chosen this cover, we pay for lessons.", true],
    ["We may, at our option, repair the item.", false],
  ])("on %j gives %s", (sentence, expected) => {
    expect(OPTIONAL_WORDING.test(sentence)).toBe(expected);
  });
});

describe("EXCLUSION_ENTRY", () => {
  it.each([
    ["Any claim for a lost ticket", true],
    ["Your failure to check in", true],
    ["Storm or flood", false],
  ])("on %j gives %s", (entry, expected) => {
    expect(EXCLUSION_ENTRY.test(entry)).toBe(expected);
  });
});
