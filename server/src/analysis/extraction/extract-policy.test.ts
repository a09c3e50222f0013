import { describe, expect, it } from "vitest";
import { createParsedDocument } from "../../../test/parsed-pages.ts";
import { extractPolicy } from "./extract-policy.ts";

const TRAVEL_POLICY = `# Harbour travel insurance schedule
**Policy number** | **Start date** | **End date** | **Total premium**
HB-204417 | 3 June 2025 | 2 June 2026 | £84.00
Your excess is £75.
## What is covered
We will pay up to £1,500 for lost or stolen baggage.`;

function extractMarkup(markup: string, overrides = {}) {
  return extractPolicy({
    documents: [createParsedDocument(markup)],
    locale: null,
    correctedType: null,
    ...overrides,
  });
}

describe("extractPolicy", () => {
  it("returns the summary fields together with the cover", () => {
    expect(extractMarkup(TRAVEL_POLICY)).toMatchObject({
      status: "ready",
      extraction: {
        fields: { premiumAmount: { value: 84 } },
        items: expect.arrayContaining([expect.objectContaining({ amount: 1500 })]),
      },
    });
  });

  it("quotes every field verbatim from the returned page", () => {
    const { pages, extraction } = extractMarkup(TRAVEL_POLICY);

    const spans = Object.values(extraction.fields)
      .flatMap((field) => field?.quotes ?? [])
      .flatMap((quote) => [quote, ...quote.context]);

    expect(spans).not.toEqual([]);
    expect(spans.map((span) => pages[0].text.slice(span.startOffset, span.endOffset))).toEqual(
      spans.map((span) => span.text),
    );
  });

  it("uses the corrected type in place of the detected one", () => {
    expect(
      extractMarkup(TRAVEL_POLICY, { correctedType: "health" }).extraction.fields.type.value,
    ).toBe("health");
  });

  it("fails with the reason of the content check", () => {
    expect(extractMarkup("")).toEqual({ status: "failed", reason: "unreadable" });
  });
});
