import { http, HttpResponse } from "msw";

import { fakePolicies } from "./policy-handlers";

/** The bytes that stand for a page's image. */
export function getFakePageContent(documentId: string, page: number | string) {
  return `page ${page} of ${documentId}`;
}

export const FAKE_FILE_CONTENT = "original file";

export function createDocumentHandlers() {
  return [
    http.get("*/documents/:id/pages/:page", ({ params }) =>
      HttpResponse.text(getFakePageContent(params.id, params.page)),
    ),
    http.get("*/documents/:id/file", () => HttpResponse.text(FAKE_FILE_CONTENT)),
    http.delete("*/documents/:id", ({ params }) => {
      const policy = fakePolicies
        .listPolicies()
        .find(({ documents }) => documents.some(({ id }) => id === params.id));
      fakePolicies.updatePolicy(policy.id, {
        documents: policy.documents.filter(({ id }) => id !== params.id),
      });
      return HttpResponse.json(fakePolicies.processPolicy(policy.id));
    }),
  ];
}
