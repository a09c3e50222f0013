import type { Theme } from "@/libs/theme";

/** Values of the iOS controls that the stand-ins imitate. They suit light and dark alike. */
export const SYSTEM_FILL_COLOR = "rgba(120, 120, 128, 0.16)";
export const SYSTEM_GREEN_COLOR = "#34C759";
const DARK_FLOATING_COLOR = "#242426";
export const BACKDROP_COLOR = "rgba(0, 0, 0, 0.35)";
export const FLOATING_SHADOW =
  "0 6px 24px rgba(0, 0, 0, 0.14), 0 0 0 0.5px rgba(128, 128, 128, 0.25)";

/** A shadow is invisible in the dark theme, so a floating control is lighter than the cards. */
export function getFloatingBackground({ colors, isDark }: Theme): string {
  return isDark ? DARK_FLOATING_COLOR : colors.cardBackground;
}
