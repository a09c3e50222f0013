import { describe, expect, it } from "vitest";
import { createQuote } from "../../../../test/comparable-policies.ts";
import { compareVersions, SKIING } from "../../../../test/renewals.ts";

describe("a renewal that is only a schedule", () => {
  const schedule = { documentId: "schedule", kinds: ["schedule"] };
  const booklet = { documentId: "booklet", kinds: ["booklet"] };
  const renewal = { facts: { documents: [schedule] } };

  it("doesn't report the booklet's cover as removed", () => {
    const previous = { items: [SKIING], facts: { documents: [schedule, booklet] } };

    expect(compareVersions(previous, renewal).changes).toEqual([]);
  });

  it("doesn't report cover as removed from a schedule and booklet in one file", () => {
    const documents = [{ ...booklet, kinds: ["schedule", "booklet"] }];

    expect(compareVersions({ items: [SKIING], facts: { documents } }, renewal).changes).toEqual([]);
  });

  it("says that the booklet wasn't compared", () => {
    const { scopeNote } = compareVersions({ facts: { documents: [schedule, booklet] } }, renewal);

    expect(scopeNote).toContain("Last year's policy booklet wasn't compared");
  });

  it("reports cover that the schedule no longer lists", () => {
    const quote = createQuote("Winter sports Included", { documentId: "schedule" });
    const previous = { items: [{ ...SKIING, quote }], facts: { documents: [schedule, booklet] } };

    expect(compareVersions(previous, renewal).changes).toMatchObject([{ change: "removed" }]);
  });
});
