import { createFakeDocument } from "@/dev/policy-data.fake";
import { listPolicyPages } from "@/libs/policies/document-pages";

describe("listPolicyPages", () => {
  it("numbers a PDF's pages on their own and the photos together", () => {
    const [firstPhoto, secondPhoto] = [1, 2].map(() =>
      createFakeDocument({ isPdf: false, pageCount: 1 }),
    );

    const pages = listPolicyPages([firstPhoto, createFakeDocument({ pageCount: 3 }), secondPhoto]);

    expect(pages.map((page) => `${page.displayNumber}/${page.displayCount}`)).toEqual([
      "1/2",
      "1/3",
      "2/3",
      "3/3",
      "2/2",
    ]);
  });
});
