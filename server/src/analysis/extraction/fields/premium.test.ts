import { describe, expect, it } from "vitest";
import { createParsedPage } from "../../../../test/parsed-pages.ts";
import {
  readDocumentFacts,
  readPolicyFacts,
  readScheduleFacts,
} from "../../../../test/policy-facts.ts";

function readYearlySchedule(markup: string) {
  return readScheduleFacts("Period of insurance: 3 June 2025 to 2 June 2026", "## Details", markup);
}

function getPremium({ fields }) {
  return [fields.premiumAmount?.value ?? null, fields.premiumPeriod?.value ?? null];
}

describe("premium", () => {
  it.each([
    ["its tax", "Premium | £300.00\nInsurance Premium Tax | £36.00\nTotal | £336.00"],
    ["the tax that it includes", "Your annual premium is £336.00 including tax of £36.00."],
    [
      "its parts in a sentence",
      "Your premium is £300.00 plus tax of £36.00, making a total of £336.00.",
    ],
    ["a net premium above a bare total", "Net premium | £300.00\nTaxes | £36.00\nTotal | £336.00"],
    ["fees", "Total premium | £311.00\nBroker fee | £25.00\nTotal payable | £336.00"],
    [
      "a base premium above the amount paid",
      "Base premium | £300.00\nStamp duty | £36.00\nAmount paid | £336.00",
    ],
    [
      "a base premium when the net one has no tax",
      "Base premium | $400\nDiscounts | $64\nNet premium | $336",
    ],
    [
      "the price before tax relief",
      "Gross premium | €420.00\nTax relief | €84.00\nNet premium | €336.00",
    ],
    [
      "the total in a sentence on instalments",
      "Total amount payable | $336.00\nOr pay 12 instalments of $31.00 (total $372.00).",
    ],
    [
      "a discount",
      "Premium before discount | £400.00\nDiscount | £64.00\nTotal amount due | £336.00",
    ],
    [
      "section premiums",
      "**Cover** | **Limit** | **Premium**\nBuildings | £500,000 | £236\nContents | £50,000 | £100\nTotal | £550,000 | £336",
    ],
    [
      "a net premium without a currency sign",
      "Net premium | 300.00\nGST | 36.00\nTotal premium (VAT incl.) | 336.00",
    ],
    [
      "last year's in a sentence",
      "Last year you paid £310.00 and this year your price is £336.00.",
    ],
    [
      "last year's in a column",
      "**Price** | **Last year** | **This year**\nTotal premium | £310.00 | £336.00",
    ],
    [
      "last year's in a row",
      "**Term** | **Pay annually** | **Monthly instalment**\nLast year | £310.00 | £28.00\nThis year | £336.00 | £30.00",
    ],
    [
      "a column for an earlier year",
      "**Item** | **2024/25** | **2025/26**\nAnnual premium | £310.00 | £336.00",
    ],
    ["the price before a change", "Your annual premium has changed from £310.00 to £336.00."],
    [
      "the total on credit",
      "## Pay annually\nTotal cost | £336.00\n## Pay monthly\nDeposit | £50.00\n10 monthly payments | £32.00\nTotal cost | £370.00",
    ],
  ])("tells the yearly price from %s", (_name, markup) => {
    expect(getPremium(readYearlySchedule(markup))).toEqual([336, "year"]);
  });

  it.each([
    "Monthly premium | £28.00",
    "You pay £28.00 a month.",
    "First payment | £31.50\nInstalments | 11 x £28.00",
  ])("reads %j as a monthly price", (markup) => {
    expect(getPremium(readYearlySchedule(markup))).toEqual([28, "month"]);
  });

  it("does not take the total of many years as the yearly price", () => {
    expect(
      getPremium(readScheduleFacts("Monthly premium | £20.00", "Total premiums | £6,000.00")),
    ).toEqual([20, "month"]);
  });

  it("reads the small unit under a large price", () => {
    const page = createParsedPage([
      { text: "Policy period: 3 June 2025 to 2 June 2026", x: 40, y: 150 },
      { text: "Premium", x: 400, y: 200 },
      { text: "£28.00", x: 400, y: 213, fontHeight: 20 },
      { text: "/month", x: 420, y: 236 },
    ]);

    expect(getPremium(readPolicyFacts([[page]]))).toEqual([28, "month"]);
  });

  it("takes the period from the payment frequency when there is no term", () => {
    expect(
      getPremium(readScheduleFacts("Premium | £18.74", "Premium frequency | Monthly")),
    ).toEqual([18.74, "month"]);
  });

  it.each([
    ["# Auto insurance declarations", "March 14, 2025 to September 14, 2025", "half_year"],
    ["# Travel insurance certificate", "3 June 2025 to 17 June 2025", "once"],
    ["# Car insurance schedule", "3 June 2025 to 6 June 2025", "once"],
    ["# Home insurance schedule", "3 June 2025 to 2 June 2028", null],
  ])("takes the period of %s from its term", (title, term, expected) => {
    expect(
      getPremium(readDocumentFacts(title, `Policy period | ${term}`, "Total premium | $240.00")),
    ).toEqual([240, expected]);
  });

  it("leaves the period empty when the term and the payment frequency disagree", () => {
    expect(getPremium(readYearlySchedule("Premium | £96.00\nPayment frequency | Monthly"))).toEqual(
      [96, null],
    );
  });

  it.each([
    "Your premium | $88.14 per fortnight",
    "Quarterly premium | £90.00",
    "Cancellation fee | £35.00",
    "Total trip cost | $4,200.00",
    "Premium | £XXX.XX",
    "Buildings premium | £236.00\nContents premium | £100.00",
  ])("finds no premium in %j", (markup) => {
    expect(getPremium(readYearlySchedule(markup))).toEqual([null, null]);
  });

  it("does not take the balance on a later bill as the premium", () => {
    const facts = readYearlySchedule("Statement date | 9 October 2025\nPay in full | £210.00");

    expect(facts.fields.premiumAmount).toBeNull();
  });

  it("does not take the cost of a change as the premium", () => {
    const facts = readDocumentFacts(
      "# Your change of vehicle",
      "Premium for this change | £42.70\nTotal to pay | £67.70",
    );

    expect(facts.fields.premiumAmount).toBeNull();
  });

  it("quotes the label with the figure", () => {
    expect(readYearlySchedule("Total premium | £336.00").fields.premiumAmount.quotes).toMatchObject(
      [{ text: "Total premium £336.00" }],
    );
  });

  it("gives a label above the figure as the quote's context", () => {
    const facts = readYearlySchedule(
      "**Plan** | **Annual premium** | **Excess**\nGold | £336.00 | £100",
    );

    expect(facts.fields.premiumAmount.quotes).toMatchObject([
      { text: "£336.00", context: [{ role: "table_header", text: "Annual premium" }] },
    ]);
  });
});

describe("payment options", () => {
  it("adds the deposit to the instalments", () => {
    const facts = readYearlySchedule(
      "Annual premium: £336.00\nOr pay a deposit of £40.00 followed by 11 monthly payments of £30.00.",
    );

    expect(facts.paymentOptions).toMatchObject([
      { period: "year", amount: 336, totalAmount: 336 },
      { period: "month", amount: 30, totalAmount: 370 },
    ]);
  });

  it("gives no total for instalments whose count is not printed", () => {
    expect(readYearlySchedule("Monthly instalment | £33.00").paymentOptions).toMatchObject([
      { amount: 33, totalAmount: null },
    ]);
  });
});
