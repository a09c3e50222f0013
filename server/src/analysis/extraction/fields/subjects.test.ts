import { describe, expect, it } from "vitest";
import {
  createScheduleMarkup,
  readPolicyFacts,
  readScheduleFacts,
} from "../../../../test/policy-facts.ts";

describe("insured subjects", () => {
  it.each([
    ["Registration number | 191-D-20417", "vehicle", "191D20417"],
    ["Your car is a Ford Focus, MK19 TZP.", "vehicle", "MK19TZP"],
    ["2019 Honda | 2HKRW2H59KH612345", "vehicle", "2HKRW2H59KH612345"],
    ["**Pet's name** | **Breed**\nBiscuit | Beagle", "pet", "BISCUIT"],
    ["Risk address | 7 Larch Close, Exeter EX4 6RT", "address", "7 LARCH"],
    ["Insured address: 7 LARCH CL, EXETER", "address", "7 LARCH"],
    ["Insured property | Rose Cottage, Oranmore H91 X2K4", "address", "ROSE COTTAGE"],
    ["Policyholder | Mrs Anita K. Rao", "person", "A RAO"],
    ["IMEI | 35 209900 176148 1", "device", "352099001761481"],
    ["Serial number | C02FK1ABQ6L4", "device", "C02FK1ABQ6L4"],
    ["Insured device | Aster 12 Pro", "device", "ASTER12PRO"],
  ])("reads %j", (markup, kind, identifier) => {
    expect(readScheduleFacts(markup).subjects).toMatchObject([{ kind, identifier }]);
  });

  it.each([
    "Travellers: Mia Chen and Noah Chen",
    "## People\n**Insured persons** | **Age**\nMia Chen | 34\nNoah Chen | 36",
  ])("reads every person of %j", (markup) => {
    expect(readScheduleFacts(markup).subjects).toMatchObject([
      { identifier: "M CHEN" },
      { identifier: "N CHEN" },
    ]);
  });

  it.each([
    "Company registration number SC204417",
    "Postal address | 7 Larch Close",
    "Named insured | Mailing Address",
  ])("finds none in %j", (markup) => {
    expect(readScheduleFacts(markup).subjects).toEqual([]);
  });

  it("replaces the schedule's car with an amendment's", () => {
    const facts = readPolicyFacts([
      createScheduleMarkup("Registration | MK19 TZP"),
      "# Confirmation of change\nRegistration | AB72 CDE",
    ]);

    expect(facts.subjects).toMatchObject([{ identifier: "AB72CDE" }]);
  });
});
