import type { IsoDate, PolicySubtype, PolicySummary, PremiumPeriod } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";

export const DOCUMENT_KINDS = [
  "schedule",
  "renewal_notice",
  "amendment",
  "summary",
  "booklet",
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface DocumentClassification {
  documentId: string;
  /** Every kind that the document contains, main kind first: a pack is a schedule and a booklet. */
  kinds: DocumentKind[];
  issueDate: IsoDate | null;
}

export interface ExtractedValue<Value> {
  value: Value;
  /** One quote, or one for each part of a sum. Empty for a value inferred from the whole text. */
  quotes: Quote[];
  /** True when the value rests on the device locale and not on the document. */
  needsCheck: boolean;
}

type ExtractedFields = {
  [Name in keyof PolicySummary]: ExtractedValue<NonNullable<PolicySummary[Name]>> | null;
};

export interface ExcessPart {
  kind: "compulsory" | "voluntary";
  amount: number;
  quote: Quote;
}

/** One way to pay that the documents print, such as the yearly price or monthly instalments. */
export interface PaymentOption {
  period: PremiumPeriod;
  amount: number;
  /** The cost of the whole term paid this way, when printed or computable from printed figures. */
  totalAmount: number | null;
  quote: Quote;
}

/** Evidence of what is insured, used to tell two cars or two pets apart. */
export interface InsuredSubject {
  kind: "vehicle" | "pet" | "address" | "person" | "device";
  /** Normalised, so that equal subjects have equal identifiers. A car can have two: registration and VIN. */
  identifier: string;
  quote: Quote;
}

export interface ClaimInstructions {
  phoneNumbers: { label: string; number: string; quote: Quote }[];
  /** `period` is as printed ("31 days"); `label` says in plain words what must happen by then. */
  deadlines: { label: string; period: string; quote: Quote }[];
}

/** What the documents state about the policy as a whole, as opposed to its cover. */
export interface PolicyFacts {
  documents: DocumentClassification[];
  fields: ExtractedFields;
  subtype: PolicySubtype | null;
  /** A short default name such as "Car" or "Annual travel". */
  suggestedName: string;
  /** The parts of `fields.excessAmount` when it is a sum, else empty. */
  excessParts: ExcessPart[];
  paymentOptions: PaymentOption[];
  subjects: InsuredSubject[];
  claimInstructions: ClaimInstructions;
}
