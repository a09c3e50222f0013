import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeSource } from "@/dev/policy-data.fake";
import { THEMES } from "@/libs/theme";
import { stubResponse } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { createFakeCitation, createFakeQuestion } from "@/test/fake-api/question-data";
import { renderApp } from "@/test/render-app";

async function showAnswer(overrides) {
  fakePolicies.addPolicy();
  stubResponse("get", "/questions", {
    questions: [createFakeQuestion(overrides)],
    nextCursor: null,
  });
  await renderApp({ url: "/ask" });
  await screen.findByText("Explanation of your document, not advice.");
}

function showCitation(overrides) {
  return showAnswer({ citations: [createFakeCitation(overrides)] });
}

describe("an answer", () => {
  it.each([
    ["covered", "Covered"],
    ["conditional", "Covered, with conditions"],
    ["excluded", "Not covered"],
  ])("shows the verdict %s as %j", async (verdict, expectedLabel) => {
    await showAnswer({ verdict });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("doesn't call the exception to an exclusion covered", async () => {
    await showAnswer({
      verdict: "conditional",
      citations: [createFakeCitation({ role: "exclusion" })],
    });

    expect(screen.getByText("It depends")).toBeOnTheScreen();
  });

  it("sets its figures in bold", async () => {
    await showAnswer({ answer: "Bags are covered up to £1,500." });

    expect(screen.getByText("£1,500")).toHaveStyle({ fontWeight: "700" });
  });
});

describe("a quote", () => {
  it("highlights the matched words", async () => {
    await showCitation({
      quote: "Theft of baggage",
      highlights: [{ startOffset: 0, endOffset: 5 }],
    });

    expect(screen.getByText("Theft")).toHaveStyle({
      backgroundColor: THEMES.light.colors.quoteHighlight,
    });
  });

  it("is shown with its lead-in and its continuation", async () => {
    const span = { documentId: crypto.randomUUID(), page: 1, boxes: [] };
    const context = [
      { ...span, role: "lead_in", text: "We won't pay for:" },
      { ...span, role: "continuation", text: "a locked boot." },
    ];

    await showCitation({ quote: "bags in a car, unless in", context });

    expect(screen.getByText("We won't pay for:")).toBeOnTheScreen();
    expect(screen.getByText("“bags in a car, unless in a locked boot.”")).toBeOnTheScreen();
  });

  it("shows the policy's definition of a pressed term", async () => {
    const definition = createFakeSource({ quote: "Out of your sight." });
    await showCitation({
      quote: "Left unattended",
      definedTerms: [{ startOffset: 5, endOffset: 15, term: "unattended", definition }],
    });

    fireEvent.press(screen.getByRole("link", { name: "unattended" }));

    expect(await screen.findByText("“Out of your sight.”")).toBeOnTheScreen();
  });

  it("says when it is from last year's document", async () => {
    await showCitation({ isFromPreviousVersion: true });

    expect(screen.getByText("Annual travel · page 1 · Last year's document")).toBeOnTheScreen();
  });
});
