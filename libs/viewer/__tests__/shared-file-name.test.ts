import { getSharedFileName } from "@/libs/viewer/shared-file-name";

describe("getSharedFileName", () => {
  it.each([
    ["Résumé.PDF", "Résumé.pdf"],
    ["scan.jpeg", "scan.pdf"],
    ["schedule", "schedule.pdf"],
    ["2026/27 [final].pdf", "2026_27 _final_.pdf"],
    [`${"x".repeat(300)}.pdf`, `${"x".repeat(60)}.pdf`],
  ])("shares the PDF %j as %j", (fileName, expected) => {
    expect(getSharedFileName({ fileName, mimeType: "application/pdf" })).toBe(expected);
  });
});
