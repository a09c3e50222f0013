import { formatDate, formatFileSize, formatMoney, formatPrice, truncateText } from "@/libs/format";

describe("formatMoney", () => {
  it.each([
    [100, "GBP", "£100"],
    [94.8, "GBP", "£94.80"],
    [1500, "USD", "US$1,500"],
    [1500, null, "1,500"],
  ])("formats %d %s as %j", (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });
});

describe("formatPrice", () => {
  it("keeps the decimals of a whole amount", () => {
    expect(formatPrice(21, "GBP")).toBe("£21.00");
  });
});

describe("formatDate", () => {
  it("follows the device's locale", () => {
    expect(formatDate("2027-08-04")).toBe("4 Aug 2027");
  });
});

describe("formatFileSize", () => {
  it.each([
    [10, "1 KB"],
    [1_258_291, "1.2 MB"],
  ])("formats %d bytes as %j", (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});

describe("truncateText", () => {
  it.each([
    ["Travel", "Travel"],
    ["Home contents", "Home…"],
  ])("fits %j into 6 characters", (text, expected) => {
    expect(truncateText(text, 6)).toBe(expected);
  });
});
