import { buildPhoneUrl } from "@/libs/phone-url";

describe("buildPhoneUrl", () => {
  it.each([
    ["020 7946 0123", "tel:02079460123"],
    ["+44 (0)20 7946 0123", "tel:+442079460123"],
    ["(800) 555-0142", "tel:8005550142"],
    ["1-800-555-HELP", "tel:18005554357"],
  ])("dials %j as %j", (printedNumber, expected) => {
    expect(buildPhoneUrl(printedNumber)).toBe(expected);
  });
});
