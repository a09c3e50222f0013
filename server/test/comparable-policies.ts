import { readProseAmounts } from "../src/analysis/extraction/clauses/amount-meanings.ts";
import { findCategory } from "../src/analysis/lexicon/categories/categories.ts";

const ROLES_BY_KIND = { covered: "cover", excluded: "exclusion", limit: "limit", excess: "excess" };

let nextOffset = 0;

/** Each quote has a range of its own. */
export function createQuote(text, overrides = {}) {
  const startOffset = nextOffset;
  nextOffset += text.length;
  const span = { documentId: "booklet", page: 1, startOffset, endOffset: nextOffset, text };
  return { ...span, context: [], ...overrides };
}

/** The item's amount is the first figure of `text`. */
export function createItem(kind, category, text = `Wording on ${category}.`, overrides = {}) {
  const [amount] = readProseAmounts(text, ROLES_BY_KIND[kind]);
  return {
    kind,
    title: findCategory(category)?.title ?? text,
    amount: amount?.value ?? null,
    amountText: amount?.text ?? null,
    currency: null,
    category,
    otherCategories: [],
    isPartial: false,
    isOptional: false,
    tiers: [],
    quote: createQuote(text),
    ...overrides,
  };
}

export function createCoveredItems(...categories) {
  return categories.map((category) => createItem("covered", category));
}

export function createClause(quote, role, overrides = {}) {
  const amounts = readProseAmounts(quote.text, role);
  const labels = { headingPath: [], label: null, subject: null, definedTerm: null };
  return { quote, role, amounts, sectionIndex: 0, ...labels, ...overrides };
}

function createField(label, value) {
  return value === null ? null : { value, quotes: [createQuote(`${label}: £${value}`)] };
}

/** A policy for 2026 whose name is also its identifier. Each item has a clause by default. */
export function createPolicy(name, { facts, ...overrides } = {}) {
  const policy = {
    id: name,
    chainId: name,
    name,
    type: "other",
    subtype: null,
    insurer: "Northlark",
    startDate: "2026-01-01",
    endDate: "2026-12-31",
    premiumAmount: 100,
    premiumPeriod: "year",
    currency: "GBP",
    excessAmount: null,
    selectedTier: null,
    correctedFields: [],
    items: [],
    ...overrides,
  };
  return {
    clauses: policy.items.map((item) => createClause(item.quote, ROLES_BY_KIND[item.kind])),
    ...policy,
    facts: {
      documents: [{ documentId: "booklet", kinds: ["booklet"] }],
      fields: {
        premiumAmount: createField("Premium", policy.premiumAmount),
        excessAmount: createField("Excess", policy.excessAmount),
      },
      excessParts: [],
      paymentOptions: [],
      subjects: [],
      ...facts,
    },
  };
}

export function createPhonePolicy(overrides = {}) {
  const items = createCoveredItems("phone_theft", "phone_damage", "phone_loss", "phone_breakdown");
  const premium = { premiumAmount: 9, premiumPeriod: "month" };
  return createPolicy("Phone", { subtype: "phone", items, ...premium, ...overrides });
}

export function createContentsPolicy(overrides = {}) {
  const items = createCoveredItems("contents_fire", "contents_theft", "possessions_away");
  return createPolicy("Contents", { type: "contents", premiumAmount: 200, items, ...overrides });
}

export function createTravelPolicy(name, overrides = {}) {
  const items = createCoveredItems("travel_medical", "trip_cancellation", "baggage");
  return createPolicy(name, { type: "travel", items, ...overrides });
}
