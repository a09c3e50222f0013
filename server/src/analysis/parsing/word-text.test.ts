import { describe, expect, it } from "vitest";
import { normalizeWordText } from "./word-text.ts";

describe("normalizeWordText", () => {
  it.each([
    ["£1,000", "£1,000"],
    ["oﬃce", "office"],
    ["＄２５０", "$250"],
    ["£500¹", "£500¹"],
    ["won’t", "won't"],
    ["“home”", '"home"'],
    ["2–3", "2-3"],
    ["insur\u00ADance", "insurance"],
    ["insur\u00AD", "insur-"],
    ["co\u0000v\u200Ber\uD800", "cover"],
    ["cafe\u0301", "café"],
    ["\uF0FC", "\uF0FC"],
  ])("converts %j to %j", (text, expected) => {
    expect(normalizeWordText(text)).toBe(expected);
  });
});
