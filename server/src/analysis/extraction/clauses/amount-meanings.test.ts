import { describe, expect, it } from "vitest";
import { readProseAmounts } from "./amount-meanings.ts";

describe("readProseAmounts", () => {
  it.each([
    ["We pay up to £500 for keys.", "limit"],
    ["The most we will pay for cash is £200.", "limit"],
    ["Our liability shall not exceed Rs. 5,000.", "limit"],
    ["An excess of £75 applies.", "excess"],
    ["A $250 deductible applies.", "excess"],
    ["You must pay the first £50.", "excess"],
    ["You also pay 20% of each claim.", "excess"],
    ["We charge an administration fee of £30.", "other"],
    ["State minimum $25,000", "other"],
    ["For example, if your bike is worth £900 we pay £800.", "other"],
    ["Tell us about items worth more than £2,000.", "other"],
    ["We collect up to £41.20 a month.", "other"],
    ["Your excess was £100.", "other"],
  ])("reads the first figure of %j as %s", (sentence, expected) => {
    expect(readProseAmounts(sentence, "condition")[0]?.meaning).toBe(expected);
  });

  it.each([
    ["cover", "limit"],
    ["excess", "excess"],
    ["claims", "other"],
  ] as const)("reads a figure without a cue in a clause of the role %s as %s", (role, expected) => {
    expect(readProseAmounts("£300 for stamps", role)[0]?.meaning).toBe(expected);
  });
});
