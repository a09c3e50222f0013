import { createFakeSource } from "@/dev/policy-data.fake";
import { getInitialZoom, getPageBoxes } from "@/libs/viewer/highlights";

const BOX = { x: 0.05, y: 0.1, width: 0.4, height: 0.02 };

describe("getPageBoxes", () => {
  it("highlights a quote's continuation on the next page", () => {
    const nextPage = { documentId: crypto.randomUUID(), page: 3 };
    const source = createFakeSource({
      ...nextPage,
      page: 2,
      context: [{ ...nextPage, role: "continuation", text: "", boxes: [BOX] }],
    });

    expect(getPageBoxes(source, nextPage)).toEqual([BOX]);
  });
});

describe("getInitialZoom", () => {
  it.each([
    [0.8, 1],
    [0.44, 2],
    [0.05, 2.2],
  ])("zooms a quote of width %d to %d", (width, expectedZoom) => {
    expect(getInitialZoom([{ ...BOX, width }])).toBeCloseTo(expectedZoom);
  });

  it("shows a page without a quote whole", () => {
    expect(getInitialZoom([])).toBe(1);
  });
});
