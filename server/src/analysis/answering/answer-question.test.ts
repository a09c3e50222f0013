import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createAnswerablePolicy,
  createCarPolicy,
  createHomePolicy,
  createTravelPolicy,
  TRAVEL_SCHEDULE,
} from "../../../test/answerable-policies.ts";
import { ADVICE_REFUSAL, NOT_FOUND_ANSWER, NOTICE } from "./fixed-answers.ts";

const travel = createTravelPolicy();
const car = createCarPolicy();
const home = createHomePolicy();

describe("a question about cover", () => {
  it("states the cover, the exclusion that narrows it, and the excess", () => {
    const { text } = askQuestion("My bag was stolen. Am I covered?", travel);

    expect(text).toBe(
      "Your travel policy pays up to £1,200 for theft of or damage to your baggage. " +
        "You usually pay the first £80. " +
        `It doesn't cover theft of baggage left unattended in a public place. ${NOTICE}`,
    );
  });

  it.each([
    ["someone nicked my rucksack", "theft of or damage to your baggage"],
    ["got food poisoning in Spain, can I claim?", "medical treatment"],
    ["the plane was 14 hours late", "flight is delayed"],
    ["fell over after a few beers", "alcohol"],
    ["is stoeln lugage coverd", "theft of or damage to your baggage"],
  ])("finds the passage for %j", (question, expectedQuote) => {
    const { citations } = askQuestion(question, travel);

    expect(citations[0].quote.text).toContain(expectedQuote);
  });

  it("states the section's own excess", () => {
    expect(askQuestion("Is my windscreen covered?", car).text).toContain("You pay the first £25.");
  });

  it("names a benefit that a table marks as not covered", () => {
    const policy = createAnswerablePolicy(
      "home",
      "# Summary\n**Event** | **Covered?**\nFire | Yes\nStorm | Yes\nFlood | No",
    );

    expect(askQuestion("Is flooding covered?", policy).text).toContain("doesn't cover flood.");
  });

  it("says that optional cover applies only if it was added", () => {
    expect(askQuestion("Is ski equipment covered?", travel).text).toContain("only if you added");
  });

  it("answers from the optional cover when its benefits rank higher", () => {
    const policy = createAnswerablePolicy(
      "travel",
      "# Ski slope closure\nWe will pay £20 a day if you can't go skiing.\n# Winter sports (optional)\nWe will pay for injuries during winter sports.",
    );

    expect(askQuestion("Can I go skiing?", policy).text).toContain("optional cover");
  });

  it("says when a duration is too short for the cover", () => {
    expect(askQuestion("My flight was delayed 3 hours, can I claim?", travel).text).toContain(
      "seems to fall outside this cover",
    );
  });

  it("does not quote the cover for another object", () => {
    const policy = createAnswerablePolicy(
      "travel",
      "# Belongings\n- We will pay up to £900 if your baggage is stolen.\n- We will pay up to £100 if your cash is stolen.",
    );

    const { citations } = askQuestion("My bag was stolen. Am I covered?", policy);

    expect(citations.map(({ quote }) => quote.text)).toEqual([
      "We will pay up to £900 if your baggage is stolen.",
    ]);
  });

  it("explains jargon that the question doesn't use", () => {
    expect(askQuestion("a pipe burst, am I covered?", home).text).toContain(
      "escape of water (water leaking",
    );
  });
});

describe("the evidence test", () => {
  it.each([
    ["another product's subject", "Are vet bills covered?", travel],
    ["a shared event with another object", "My bike was stolen, am I covered?", home],
    ["a shared common word", "Is there a public car park?", travel],
    [
      "a story that matches beside a focus that doesn't",
      "Do I get lounge access if my flight is delayed?",
      travel,
    ],
    ["no words", "???", travel],
  ])("gives the fixed reply for %s", (_, question, policy) => {
    expect(askQuestion(question, policy)).toEqual(NOT_FOUND_ANSWER);
  });

  it("gives the fixed reply without a policy", () => {
    expect(askQuestion("What's my excess?", [])).toEqual(NOT_FOUND_ANSWER);
  });
});

describe("a question about a fact", () => {
  it.each([
    ["What's my excess?", "The excess on your travel policy is £80."],
    ["how much do I pay?", "Your travel policy costs £96 a year."],
    ["when does my cover run out", "runs from 1 January 2026 until 31 December 2026"],
    ["who is my insurer", "Fernhollow"],
    ["what's my policy number", "ends in 1204."],
    ["How do I claim?", "call 020 7946 0555"],
    ["how long do I have to make a claim", "28 days"],
    ["what's the most I get for my suitcase", "£1,200"],
    ["can I cancel and get my money back", "within 14 days"],
    ["what does unattended mean", "“unattended” means out of your sight or beyond your reach."],
    ["what is an excess?", "usually means the part of a claim that you pay yourself"],
    ["what am I covered for", "baggage"],
    ["what isn't covered", "war or terrorism"],
  ])("answers %j without a verdict", (question, expectedText) => {
    expect(askQuestion(question, travel)).toMatchObject({
      text: expect.stringContaining(expectedText),
      verdict: null,
    });
  });

  it("shows a summed excess with its parts", () => {
    const markup =
      "# Car insurance schedule\nPolicy number: CA-1234\nCompulsory excess: £150\nVoluntary excess: £100";
    const policy = createAnswerablePolicy("car", [{ markup, kind: "schedule" }]);

    expect(askQuestion("What's my excess?", policy).text).toContain(
      "£250: £150 compulsory plus £100 voluntary",
    );
  });

  it("doesn't pass off a section's excess as the general one", () => {
    expect(askQuestion("What's my excess?", car).text).toContain("I found no general excess");
  });

  it("states no price when the documents have none", () => {
    const policy = createAnswerablePolicy(
      "home",
      "# Refunds\nWe refund your premium only if it is over £10.",
    );

    expect(askQuestion("How much do I pay?", policy)).toEqual(NOT_FOUND_ANSWER);
  });

  it("marks a corrected value and cites no quote for it", () => {
    const policy = createTravelPolicy({ excessAmount: 120, correctedFields: ["excessAmount"] });

    expect(askQuestion("What's my excess?", policy)).toMatchObject({
      text: expect.stringContaining("£120 (as you entered it)"),
      citations: [],
    });
  });
});

describe("cover levels", () => {
  const markup = `# Table of benefits
**Benefit** | **Silver** | **Gold**
Cancellation | £1,000 | £4,000
Baggage | £750 | £2,500`;

  it("names each level's amount when none is chosen", () => {
    const policy = createAnswerablePolicy("travel", markup);

    expect(askQuestion("baggage limit?", policy).text).toContain(
      "£750 on Silver and £2,500 on Gold",
    );
  });

  it("gives only the amount of a level that the question names", () => {
    const policy = createAnswerablePolicy("travel", markup);

    expect(askQuestion("what's the baggage limit on Silver?", policy).text).toContain(
      "pays up to £750 on Silver for baggage",
    );
  });

  it("gives only the chosen level's amount", () => {
    const policy = createAnswerablePolicy("travel", markup, { selectedTier: "Gold" });

    expect(askQuestion("baggage limit?", policy).text).toContain(
      "pays up to £2,500 on Gold for baggage",
    );
  });
});

describe("a follow-up question", () => {
  const previousSubject = askQuestion("My bag was stolen", travel).subject;

  it("inherits the previous subject", () => {
    expect(askQuestion("and the limit?", travel, { previousSubject }).text).toContain("£1,200");
  });

  it("replaces the object and keeps the event", () => {
    const { subject } = askQuestion("what about my phone?", home, { previousSubject });

    expect(subject).toBe("phone, stolen");
  });

  it("ignores the previous subject when it stands alone", () => {
    const question = "Is cosmetic surgery covered?";

    expect(askQuestion(question, travel, { previousSubject })).toEqual(
      askQuestion(question, travel),
    );
  });
});

describe("a request for advice", () => {
  it("is refused, with what the policy says on the subject", () => {
    const { text } = askQuestion("Should I cancel this policy?", travel);

    expect(text).toContain(`${ADVICE_REFUSAL} Your travel policy says that you may cancel`);
  });

  it("is refused when the policy says nothing on the subject", () => {
    expect(askQuestion("Is this a good deal?", travel).text).toBe(`${ADVICE_REFUSAL} ${NOTICE}`);
  });
});

describe("caveats", () => {
  it.each([
    ["2027-02-01", "This policy has ended."],
    ["2025-12-01", "This policy has not started yet."],
  ])("on %s says %j", (today, expectedText) => {
    expect(askQuestion("Is my bag covered?", travel, { today }).text).toContain(expectedText);
  });

  it("warns that a summary may leave out exclusions", () => {
    const markup = "# Home insurance\n## What is insured?\n✓ Fire\n✓ Storm";
    const policy = createAnswerablePolicy("home", [{ markup, kind: "summary" }]);

    expect(askQuestion("Is fire covered?", policy).text).toContain(
      "The full booklet may have more exclusions.",
    );
  });
});

describe("a renewal without a booklet", () => {
  const markup = TRAVEL_SCHEDULE.replace("£80", "£95");
  const renewal = {
    ...createAnswerablePolicy("travel", [{ markup, kind: "schedule" }]),
    previousVersionIndex: travel.index,
  };

  it("quotes the previous booklet and marks the quote", () => {
    const { citations } = askQuestion("Is cosmetic surgery covered?", renewal);

    expect(citations[0]).toMatchObject({
      quote: { text: "Cosmetic surgery." },
      isFromPreviousVersion: true,
    });
  });

  it("says that the answer uses the previous booklet", () => {
    expect(askQuestion("Is cosmetic surgery covered?", renewal).text).toContain(
      "uses the previous one",
    );
  });

  it("takes figures from its own schedule", () => {
    expect(askQuestion("What's my excess?", renewal).text).toContain("is £95.");
  });
});
