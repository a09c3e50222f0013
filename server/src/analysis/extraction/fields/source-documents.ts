import type { DocumentLayout } from "../../layout/layout.types.ts";
import type { Market } from "../../lexicon/markets.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import { findMainCurrency } from "./currency.ts";
import { type DateMention, type DateRole, findDateMentions } from "./date-mentions.ts";
import { decideDateOrder } from "./date-order.ts";
import { classifyDocument, findPersonalPages } from "./document-kinds.ts";
import type { DocumentKind } from "./fields.types.ts";
import { detectMarket } from "./market.ts";
import { findPolicyNumbers } from "./policy-number.ts";
import type { SourceDocument } from "./source-document.types.ts";
import { buildSourcePages } from "./source-pages.ts";

const OPENING_PAGE_COUNT = 8;
const CLOSING_PAGE_COUNT = 2;
const KINDS_BY_AUTHORITY: DocumentKind[] = [
  "amendment",
  "schedule",
  "renewal_notice",
  "summary",
  "booklet",
];

type UndatedDocument = Omit<SourceDocument, "dateOrder" | "issueDate">;

/** Returns a policy's documents in the order in which they win a disagreement. */
export function buildSourceDocuments(
  layouts: DocumentLayout[],
  locale: string | null,
): SourceDocument[] {
  const undatedDocuments = layouts.map(readDocument);
  const policyMarket = undatedDocuments.find((document) => document.market)?.market ?? null;
  const documents = undatedDocuments.map((document) => addDates(document, policyMarket, locale));
  return documents.toSorted(
    (left, right) =>
      getRank(left, documents) - getRank(right, documents) ||
      (right.issueDate ?? "").localeCompare(left.issueDate ?? ""),
  );
}

function readDocument(layout: DocumentLayout): UndatedDocument {
  const pages = buildSourcePages(layout);
  const policyNumbers = findPolicyNumbers(pages);
  const dateMentions = pages.flatMap(findDateMentions);
  const personalPages = findPersonalPages(pages, policyNumbers, dateMentions);
  const samplePages = pages.filter(
    (page, index) =>
      index < OPENING_PAGE_COUNT ||
      index >= pages.length - CLOSING_PAGE_COUNT ||
      personalPages.slice(0, OPENING_PAGE_COUNT).includes(page),
  );
  const text = samplePages.map((page) => page.span.text).join("\n");
  const sampleTokens = tokenizeText(text);
  const mainCurrency = findMainCurrency(pages.map((page) => page.span.text));
  return {
    pages,
    personalPages,
    samplePages,
    sampleTokens,
    mainCurrency,
    kinds: classifyDocument(pages, personalPages, policyNumbers.length > 0),
    market: detectMarket({ text, tokens: sampleTokens, mainCurrency }),
    dateMentions: dateMentions.filter((mention) => personalPages.includes(mention.page)),
    policyNumber: policyNumbers[0] ?? null,
  };
}

function addDates(
  document: UndatedDocument,
  policyMarket: Market | null,
  locale: string | null,
): SourceDocument {
  const dateOrder = decideDateOrder({
    dates: document.dateMentions.flatMap(({ date, rangeEnd }) =>
      rangeEnd ? [date, rangeEnd] : [date],
    ),
    text: document.personalPages.map((page) => page.span.text).join("\n"),
    market: document.market ?? policyMarket,
    locale,
  });
  const issueMention = findIssueMention(document);
  return { ...document, dateOrder, issueDate: issueMention?.date[dateOrder.order] ?? null };
}

/** An amendment can be dated only by its change, and a letter opens with an unlabelled date. */
function findIssueMention({ dateMentions, kinds }: UndatedDocument): DateMention | undefined {
  const roles: DateRole[] = kinds[0] === "amendment" ? ["issue", "change", "effective"] : ["issue"];
  const labelledMentions = roles.flatMap((role) =>
    dateMentions.filter((mention) => mention.role === role),
  );
  const letterDates = dateMentions.slice(0, 1).filter((mention) => mention.role === "unlabelled");
  return [...labelledMentions, ...letterDates].find((mention) => !mention.rangeEnd);
}

/** An amendment that is older than a schedule ranks with the schedules, since that schedule includes it. */
function getRank(
  { kinds: [kind = "booklet"], issueDate }: SourceDocument,
  documents: SourceDocument[],
): number {
  const isSuperseded =
    kind === "amendment" &&
    documents.some(
      (other) =>
        other.kinds[0] === "schedule" &&
        issueDate &&
        other.issueDate &&
        other.issueDate > issueDate,
    );
  return KINDS_BY_AUTHORITY.indexOf(isSuperseded ? "schedule" : kind);
}
