import type { Market } from "../../lexicon/markets.ts";
import type { Token } from "../../lexicon/tokens.ts";
import type { IsoDate } from "../../policy.types.ts";
import type { DateMention } from "./date-mentions.ts";
import type { DateOrderDecision } from "./date-order.ts";
import type { DocumentKind } from "./fields.types.ts";
import type { LabelledText } from "./labelled-text.ts";
import type { SourcePage } from "./source-pages.ts";

/** One PDF or run of photos, with what is decided once for the whole of it. */
export interface SourceDocument {
  pages: SourcePage[];
  /** The pages that hold this customer's own details. Empty for a summary or booklet. */
  personalPages: SourcePage[];
  /** The opening, closing and personal pages, which name the product, the insurer and the market. */
  samplePages: SourcePage[];
  sampleTokens: Token[];
  kinds: DocumentKind[];
  issueDate: IsoDate | null;
  market: Market | null;
  /** The ISO 4217 code of most figures, "$" for a bare dollar sign, or null without figures. */
  mainCurrency: string | null;
  dateOrder: DateOrderDecision;
  /** The dates on `personalPages`. */
  dateMentions: DateMention[];
  policyNumber: LabelledText<string> | null;
}
