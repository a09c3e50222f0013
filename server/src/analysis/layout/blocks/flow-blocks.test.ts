import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createSentence,
  describeBlock,
  getContentTexts,
} from "../../../../test/layout-blocks.ts";

const BODY = { text: createSentence("Fire"), x: 40, y: 220 };

function buildColumnTexts(text: string) {
  return getContentTexts(buildPageBlocks([{ text, x: 40, y: 200, width: 240 }]));
}

describe("paragraphs", () => {
  it.each([
    ["a blank line", "\n\n", [createSentence("Fire"), createSentence("Theft")]],
    ["a line that ends early", "\n", ["Keep this safe.", createSentence("Fire")]],
    ["each label", "\n", ["Insurer: Harbour Mutual Limited", "Policyholder: Ann Reed"]],
    [
      "each entry of an unmarked list",
      "\n",
      ["Archery", "Bungee jumping", "Canoeing", "Indoor climbing", "Fencing", "Golf"],
    ],
  ])("splits at %s", (_name, separator, paragraphs) => {
    expect(buildColumnTexts(paragraphs.join(separator))).toEqual(paragraphs);
  });

  it("splits at a slightly wider gap where wrapped lines are evenly spaced", () => {
    const lines = ["Damage caused by fire", ...Array(4).fill("or damage by the wind")];

    const blocks = buildPageBlocks([
      ...lines.map((text, index) => ({ text, x: 40, y: 200 + 12 * index })),
      { text: "Theft from the garage", x: 40, y: 261.2 },
    ]);

    expect(getContentTexts(blocks)).toEqual([lines.join(" "), "Theft from the garage"]);
  });

  it("splits a bold heading from the text directly below it", () => {
    expect(buildColumnTexts(`**Baggage**\n${BODY.text}`)).toEqual(["Baggage", BODY.text]);
  });

  it("keeps a reference that wraps to the start of a line in its sentence", () => {
    expect(buildColumnTexts("We pay no more than the limit that is in\n(a) above.")).toEqual([
      "We pay no more than the limit that is in (a) above.",
    ]);
  });

  it.each([
    ["**Market value** means the cost of a like item.", "Market value"],
    ["**We** will pay for repairs.", undefined],
  ])("finds in %j the bold prefix %j", (markup, expectedPrefix) => {
    expect(buildBlocks(markup)[0].boldPrefix?.text).toBe(expectedPrefix);
  });
});

describe("headings", () => {
  it.each([
    { text: "Baggage", fontHeight: 14 },
    { text: "Baggage", isBold: true },
    { text: "Baggage", color: "#0055aa" },
    { text: "Baggage", fontName: "Helvetica-Medium" },
    { text: "BAGGAGE" },
    { text: "Section 4 - Baggage" },
    { text: "What is not insured?" },
    { text: "4. Baggage", isBold: true },
  ])("finds the heading %j", (heading) => {
    expect(buildPageBlocks([{ x: 40, y: 195, ...heading }, BODY])[0].kind).toBe("heading");
  });

  it.each([
    "Total premium £240",
    "Policy number: 88123",
    "Area: Europe",
    "2 June 2025",
    "Call 0800 555 0199",
    "Keep this document safe.",
    "You are covered for fire, theft and malicious damage",
  ])("keeps the bold statement %j as a paragraph", (text) => {
    expect(buildPageBlocks([{ text, x: 40, y: 195, isBold: true }, BODY])[0].kind).toBe(
      "paragraph",
    );
  });

  it("keeps a bold item of a numbered list as an item", () => {
    const blocks = buildBlocks("1. Fire or smoke.\n2. **Storm**\n3. Theft or riot.");

    expect(describeBlock(blocks, "Storm").kind).toBe("list_item");
  });

  it("keeps a list in bold type as paragraphs", () => {
    const blocks = buildBlocks(
      `**Pool exclusion**\n**Dog exclusion**\n**Fraud notice**\n**Privacy notice**\n${BODY.text}`,
    );

    expect(blocks.filter((block) => block.kind === "heading")).toEqual([]);
  });

  it("joins a section number with the title below it", () => {
    const blocks = buildBlocks(`### Section 2\n# Baggage\n${BODY.text}`);

    expect(describeBlock(blocks, "Fire").headings).toEqual(["Section 2 Baggage"]);
  });
});
