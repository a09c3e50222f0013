import { describe, expect, it } from "vitest";
import { buildPageBlocks, getContentTexts } from "../../../../test/layout-blocks.ts";

describe("end-of-line hyphens", () => {
  it.each([
    ["We pay for any acci-\ndental damage.", "We pay for any accidental damage."],
    ["We never pay for self-\ninflicted harm.", "We never pay for self-inflicted harm."],
    ["A pre-existing or a pre-\nexisting illness.", "A pre-existing or a pre-existing illness."],
    ["A third party has third-\nparty cover.", "A third party has third-party cover."],
    ["We pay for both pre-\nand postnatal care.", "We pay for both pre- and postnatal care."],
  ])("reads %j as %j", (text, expectedText) => {
    expect(getContentTexts(buildPageBlocks([{ text, x: 40, y: 200 }]))).toEqual([expectedText]);
  });
});
