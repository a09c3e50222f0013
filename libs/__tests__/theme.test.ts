import { THEMES, TONES } from "@/libs/theme";

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...["textMuted", "accent", "statusError"].flatMap((token) => [
    [token, "screenBackground"],
    [token, "cardBackground"],
  ]),
  ["textOnAccent", "accent"],
  ["textPrimary", "quoteHighlight"],
  ["overviewTextMuted", "overviewBackground"],
];

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEMES))("the %s theme", (_name, { colors }) => {
  it.each(TEXT_PAIRS)("has a contrast of 4.5 for %s on %s", (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map(getLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
