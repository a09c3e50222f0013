import { describe, expect, it } from "vitest";
import { selectOcrPages } from "./ocr-selection.ts";

const createPage = (quality, fontHeight = 9) => ({ quality, page: { words: [{ fontHeight }] } });

describe("selectOcrPages", () => {
  it.each([
    ["a scan in a booklet", true, createPage("sparse"), 20],
    ["a garbled page in a booklet", true, createPage("garbled", 24), 20],
    ["the illustrated title page of a booklet", false, createPage("sparse", 24), 20],
    ["a titled scan in a short document", true, createPage("sparse", 24), 1],
    ["text beside a picture in a booklet", false, createPage("partial"), 20],
    ["text beside a picture in a short document", true, createPage("partial"), 1],
  ])("for %s is %s", (_, isSelected, page, textPageCount) => {
    const pages = [page, ...Array(textPageCount).fill(createPage("complete"))];

    expect(selectOcrPages(pages)).toEqual(isSelected ? [page] : []);
  });
});
