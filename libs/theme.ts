import { Platform, type TextStyle } from "react-native";

const LIGHT_COLORS = {
  screenBackground: "#F2F2F7",
  /** In the dark theme, dimming can't set a sheet apart from the black screen behind it. */
  sheetBackground: "#F2F2F7",
  cardBackground: "#FFFFFF",
  /** Neutral buttons, tracks and skeletons. */
  controlFill: "#E5E5EA",
  textPrimary: "#000000",
  textMuted: "#6E6E73",
  /** Muted text on `controlFill`, where `textMuted` is below a contrast ratio of 4.5. */
  textOnFill: "#58585D",
  textOnAccent: "#FFFFFF",
  iconMuted: "#8E8E93",
  iconOnHue: "#FFFFFF",
  divider: "#E0E0E5",
  accent: "#0062CC",
  accentTint: "#E5F1FF",
  statusSuccess: "#1F7A36",
  statusSuccessTint: "#E4F4E8",
  statusError: "#D70015",
  statusErrorTint: "#FFECEC",
  statusWarning: "#B25000",
  statusWarningTint: "#FFF1E0",
  quoteHighlight: "#FFF0A8",
  highlightStrong: "#F5BE0B",
  illustrationPaper: "#FFFFFF",
  illustrationLine: "#D4D4DB",
  /** The camera is dark in both themes. */
  cameraBackground: "#000000",
  cameraControl: "#3A3A3C",
  cameraText: "#FFFFFF",
  /** Behind a page image, which may be a transparent PNG with black text. */
  photoBackground: "#FFFFFF",
  overviewBackground: "#0062CC",
  overviewText: "#FFFFFF",
  overviewTextMuted: "#E0EDFF",
  overviewDivider: "#FFFFFF47",
  overviewBar: "#73A9E3",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  screenBackground: "#000000",
  sheetBackground: "#0F0F11",
  cardBackground: "#1C1C1E",
  controlFill: "#2C2C2E",
  textPrimary: "#FFFFFF",
  textMuted: "#AEAEB2",
  textOnFill: "#C7C7CC",
  textOnAccent: "#000000",
  divider: "#38383A",
  accent: "#409CFF",
  accentTint: "#001D33",
  statusSuccess: "#30D158",
  statusSuccessTint: "#0E2E16",
  statusError: "#FF6961",
  statusErrorTint: "#4A1111",
  statusWarning: "#FF9F0A",
  statusWarningTint: "#3A2503",
  quoteHighlight: "#554708",
  illustrationPaper: "#2C2C2E",
  illustrationLine: "#55555A",
};

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

export const THEMES: Record<"light" | "dark", Theme> = {
  light: { colors: LIGHT_COLORS, isDark: false },
  dark: { colors: DARK_COLORS, isDark: true },
};

export type Tone = "accent" | "success" | "warning" | "error" | "neutral";

export const TONES: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "statusSuccess", background: "statusSuccessTint" },
  warning: { foreground: "statusWarning", background: "statusWarningTint" },
  error: { foreground: "statusError", background: "statusErrorTint" },
  neutral: { foreground: "textOnFill", background: "controlFill" },
};

/** Decorative icon colours, equal in both themes. */
export const HUES = {
  blue: "#1F87FF",
  indigo: "#5B7CFA",
  pink: "#EC5B91",
  teal: "#12A5B8",
  red: "#F0524F",
  green: "#2FA35A",
  orange: "#F08A24",
  purple: "#8662F0",
  slate: "#7486A3",
} as const;

export const SPACING = { gutter: 16, cardPadding: 16, cardGap: 10 } as const;
export const RADII = { inset: 12, control: 14, card: 16, overview: 24, pill: 999 } as const;
export const MIN_TARGET_SIZE_PT = 44;
export const FLOATING_SHADOW = "0 3px 10px rgba(0, 0, 0, 0.2)";
export const ACCENT_SHADOW = "0 6px 16px rgba(0, 98, 204, 0.24)";

const SERIF_FONT_FAMILY = Platform.select({ android: "serif", default: "Georgia" });

export const TEXT_VARIANTS = {
  screenTitle: { fontSize: 34, lineHeight: 41, fontWeight: "700", letterSpacing: -0.6 },
  headline: { fontSize: 31, lineHeight: 36, fontWeight: "700", letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 31, fontWeight: "700", letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 25, fontWeight: "700", letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "600", letterSpacing: -0.2 },
  row: { fontSize: 16, lineHeight: 21, fontWeight: "600", letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400", letterSpacing: -0.2 },
  callout: { fontSize: 14, lineHeight: 19, fontWeight: "400", letterSpacing: -0.1 },
  calloutStrong: { fontSize: 14, lineHeight: 19, fontWeight: "600", letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  amountLarge: {
    fontSize: 36,
    lineHeight: 43,
    fontWeight: "700",
    letterSpacing: -0.8,
    fontVariant: ["tabular-nums"],
  },
  amountMedium: {
    fontSize: 20,
    lineHeight: 25,
    fontWeight: "700",
    letterSpacing: -0.3,
    fontVariant: ["tabular-nums"],
  },
  amount: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: "700",
    letterSpacing: -0.2,
    fontVariant: ["tabular-nums"],
  },
  code: { fontSize: 30, lineHeight: 42, fontWeight: "700", letterSpacing: 3 },
  quote: { fontSize: 15, lineHeight: 22, fontFamily: SERIF_FONT_FAMILY },
  quoteContext: { fontSize: 14, lineHeight: 19, fontFamily: SERIF_FONT_FAMILY },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
