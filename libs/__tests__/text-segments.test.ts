import { splitAtRanges } from "@/libs/text-segments";

describe("splitAtRanges", () => {
  it("keeps a text without ranges whole", () => {
    expect(splitAtRanges("We will pay", []).map(({ text }) => text)).toEqual(["We will pay"]);
  });

  it("cuts at both ends of overlapping ranges", () => {
    const segments = splitAtRanges("Bags left unattended outside", [
      { startOffset: 10, endOffset: 28 },
      { startOffset: 5, endOffset: 20 },
    ]);

    expect(segments.map(({ text }) => text)).toEqual(["Bags ", "left ", "unattended", " outside"]);
  });
});
