import type { PolicyDocument } from "@/api/generated";

export interface PageReference {
  documentId: string;
  page: number;
}

export interface PolicyPage extends PageReference {
  document: PolicyDocument;
  /** The page number that the user sees. A PDF numbers its own pages; photos are numbered together. */
  displayNumber: number;
  displayCount: number;
}

/** Lists every page of a policy in reading order. */
export function listPolicyPages(documents: PolicyDocument[]): PolicyPage[] {
  const photos = documents.filter(({ isPdf }) => !isPdf);
  return documents.flatMap((document) =>
    Array.from({ length: document.pageCount }, (_, pageIndex) => {
      const reference = { documentId: document.id, page: pageIndex + 1 };
      return {
        ...reference,
        document,
        displayNumber: getDisplayPageNumber(documents, reference),
        displayCount: document.isPdf ? document.pageCount : photos.length,
      };
    }),
  );
}

export function getDisplayPageNumber(
  documents: PolicyDocument[],
  reference: PageReference,
): number {
  const photoIndex = documents
    .filter(({ isPdf }) => !isPdf)
    .findIndex(({ id }) => id === reference.documentId);
  return photoIndex >= 0 ? photoIndex + 1 : reference.page;
}

export function getDocumentTitle(documents: PolicyDocument[], document: PolicyDocument): string {
  if (document.isPdf) return document.fileName;
  return `Photo ${getDisplayPageNumber(documents, { documentId: document.id, page: 1 })}`;
}

export function isSamePage(first: PageReference, second: PageReference): boolean {
  return first.documentId === second.documentId && first.page === second.page;
}
