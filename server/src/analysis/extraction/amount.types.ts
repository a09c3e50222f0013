import type { TextRange } from "../quote.types.ts";

/** A figure in running text. Its range is relative to the string that it was found in. */
export interface Amount extends TextRange {
  kind: "money" | "percentage" | "unlimited";
  /** Major units or percentage points. "Nil" is 0; "Unlimited" is null. */
  value: number | null;
  /** ISO 4217 code, or null when the text doesn't settle it, as with a bare "$". */
  currency: string | null;
  /** The figure as printed. */
  text: string;
}
