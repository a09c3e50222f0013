import { addDays, format } from "date-fns";

import type { CoverageItem, Policy, PolicyDocument, Source } from "@/api/generated";

export const FAKE_USER = { id: "00000000-0000-4000-8000-000000000001", email: "sam@example.com" };

const CANNED_ITEMS: Partial<CoverageItem>[] = [
  {},
  {
    kind: "excluded",
    title: "Unattended bags",
    detail: "Left in a public place",
    quote: "We will not pay for baggage left unattended in a public place.",
  },
  {
    kind: "limit",
    title: "Baggage limit",
    detail: "For each trip",
    amount: 1500,
    amountText: "£1,500",
  },
  {
    kind: "excess",
    title: "Excess",
    detail: "For each claim",
    amount: 75,
    amountText: "£75",
    quote: "Excess: £75 for each claim",
  },
];

/** Returns the date `dayCount` days from today, as `YYYY-MM-DD`. */
export function getRelativeDate(dayCount: number): string {
  return format(addDays(new Date(), dayCount), "yyyy-MM-dd");
}

export function createFakeSource(overrides: Partial<Source> = {}): Source {
  return {
    policyId: crypto.randomUUID(),
    documentId: crypto.randomUUID(),
    page: 2,
    quote: "We will pay up to £1,500 for baggage that is lost or stolen.",
    boxes: [{ x: 0.1, y: 0.2, width: 0.7, height: 0.02 }],
    context: [],
    ...overrides,
  };
}

export function createFakeItem(overrides: Partial<CoverageItem> = {}): CoverageItem {
  return {
    ...createFakeSource(),
    id: crypto.randomUUID(),
    kind: "covered",
    title: "Lost or stolen bags",
    detail: "Up to £1,500",
    amount: null,
    amountText: null,
    currency: null,
    category: null,
    topic: "Baggage",
    isKey: true,
    isOptional: false,
    tiers: [],
    ...overrides,
  };
}

export function createFakeDocument(overrides: Partial<PolicyDocument> = {}): PolicyDocument {
  return {
    id: crypto.randomUUID(),
    fileName: "travel.pdf",
    mimeType: "application/pdf",
    isPdf: true,
    pageCount: 3,
    sizeBytes: 48_000,
    uploadedAt: new Date().toISOString(),
    duplicateOf: null,
    ...overrides,
  };
}

/** A ready travel policy that is in force today, with one item of each kind. */
export function createFakePolicy(overrides: Partial<Policy> = {}): Policy {
  const { id = crypto.randomUUID(), documents = [createFakeDocument()] } = overrides;
  return {
    id,
    name: "Annual travel",
    status: "ready",
    type: "travel",
    subtype: null,
    insurer: "Northlark",
    policyNumberLast4: "4821",
    startDate: getRelativeDate(-100),
    endDate: getRelativeDate(264),
    premiumAmount: 84,
    premiumPeriod: "year",
    currency: "GBP",
    excessAmount: 75,
    excessParts: [],
    ownerId: FAKE_USER.id,
    ownerEmail: FAKE_USER.email,
    isOwner: true,
    householdId: null,
    progress: null,
    failure: null,
    previousVersionId: null,
    isCurrent: true,
    versions: [],
    coverageItems: CANNED_ITEMS.map((item) =>
      createFakeItem({ ...item, policyId: id, documentId: documents[0].id }),
    ),
    tiers: [],
    selectedTier: null,
    fieldEvidence: [],
    correctedFields: [],
    claimInstructions: { phoneNumbers: [], deadlines: [] },
    documents,
    documentKinds: ["schedule"],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
