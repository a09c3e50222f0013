import { parseAmount } from "@/libs/parse-amount";

describe("parseAmount", () => {
  it.each([
    ["0", 0],
    ["75", 75],
    ["75.", 75],
    [".5", 0.5],
    ["12.5", 12.5],
    ["12,50", 12.5],
    ["1,200", 1200],
    ["1.200", 1200],
    ["1,200.50", 1200.5],
    ["1.000,50 €", 1000.5],
    ["10,000,000", 10_000_000],
    ["₹1,50,000", 150_000],
    ["R150 000", 150_000],
    [" £75 ", 75],
    ["US$ 20", 20],
    ["40 EUR", 40],
  ])("reads %j as %d", (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(["", "£", ".", "free", "-5", "£-5", "1,2,3", "0.125", "12.3456", "1e3", "5k", "2 mil"])(
    "rejects %j",
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});
