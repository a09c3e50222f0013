import { describe, expect, it } from "vitest";
import { getFontName, isBoldFont, isSymbolFont } from "./fonts.ts";

describe("getFontName", () => {
  it.each([
    ["BCDGEE+Wingdings", "Wingdings"],
    ["CIDFont+F1", "CIDFont+F1"],
    [undefined, ""],
  ])("converts %j to %j", (fontName, expected) => {
    expect(getFontName({ fontName })).toBe(expected);
  });
});

describe("isBoldFont", () => {
  it.each([
    ["Arial,Bold", "Arial", true],
    ["Inter-SemiBold", "Inter", true],
    ["HelveticaNeue-BdCn", "HelveticaNeue", true],
    ["Inter-Medium", "Inter-Light", true],
    ["Inter-Medium", "Inter-Medium", false],
    ["Arial-ItalicMT", "ArialMT", false],
  ])("for %s beside body text in %s is %s", (fontName, bodyFontName, expected) => {
    expect(isBoldFont(fontName, bodyFontName)).toBe(expected);
  });
});

describe("isSymbolFont", () => {
  it.each([
    ["Wingdings2", true],
    ["ZapfDingbatsITC", true],
    ["SymbolMT", true],
    ["Calibri", false],
  ])("for %s is %s", (fontName, expected) => {
    expect(isSymbolFont(fontName)).toBe(expected);
  });
});
