import type { FailureReason, PolicyDocument, ProcessingFailure } from "@/api/generated";
import { formatCount, joinList } from "@/libs/format";

export const FAILURE_MESSAGES: Record<FailureReason, { title: string; explanation: string }> = {
  unreadable: {
    title: "We couldn't read this document",
    explanation:
      "The text is too blurred or too dark. Use the insurer's PDF, or photograph each page flat and in good light.",
  },
  unreadable_pages: {
    title: "Some pages couldn't be read",
    explanation:
      "Replace them with clearer copies, or continue without them. Anything on those pages would be missing from your summary and answers.",
  },
  not_english: {
    title: "This document isn't in English",
    explanation:
      "Coverlight reads documents in English only. Your insurer may have an English copy.",
  },
  not_insurance: {
    title: "This doesn't look like insurance",
    explanation: "We found no policy in it. Try your schedule, policy summary or policy booklet.",
  },
  too_many_scanned_pages: {
    title: "There are too many scanned pages",
    explanation:
      "A policy can have up to 100 photographed or scanned pages. Remove some, or use the insurer's own PDF.",
  },
  processing_error: {
    title: "We couldn't finish reading this",
    explanation: "Something went wrong on our side. Your documents are safe, so please try again.",
  },
};

const MAX_NAMED_PAGE_COUNT = 8;

interface FailedDocument {
  document: PolicyDocument;
  unreadablePageNumbers: number[];
}

/** The documents that the user can replace to get past `failure`. */
export function listFailedDocuments(
  documents: PolicyDocument[],
  failure: ProcessingFailure,
): FailedDocument[] {
  if (failure.reason === "processing_error") return [];
  const candidates = documents.map((document) => ({
    document,
    unreadablePageNumbers: failure.unreadablePages
      .filter(({ documentId }) => documentId === document.id)
      .map(({ page }) => page),
  }));
  if (failure.reason !== "unreadable_pages") return candidates;
  return candidates.filter(({ unreadablePageNumbers }) => unreadablePageNumbers.length > 0);
}

export function describeUnreadablePages(document: PolicyDocument, pageNumbers: number[]): string {
  if (pageNumbers.length === 0) return formatCount(document.pageCount, "page");
  if (pageNumbers.length === document.pageCount) return "Unreadable";

  const names = pageNumbers.slice(0, MAX_NAMED_PAGE_COUNT).map(String);
  if (pageNumbers.length > names.length) names.push(`${pageNumbers.length - names.length} more`);
  return pageNumbers.length === 1
    ? `Page ${names[0]} is unreadable`
    : `Pages ${joinList(names)} are unreadable`;
}
