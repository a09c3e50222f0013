const MIN_DOMINANCE = 40;
const MAX_RED_GREEN_RATIO = 0.45;
const MAX_TEXT_GRAY_LEVEL = 160;

/** Reads a drawn mark by the convention of policy summaries: green tick, red cross. */
export function findMarkByColor(color: string | null): "tick" | "cross" | null {
  const [red, green, blue] = parseColor(color);
  if (green - red > MIN_DOMINANCE && green > blue) return "tick";
  return red - blue > MIN_DOMINANCE && green < red * MAX_RED_GREEN_RATIO ? "cross" : null;
}

/** True for any text colour but black and dark grey. White text stands on a coloured band. */
export function isAccentColor(color: string | null): boolean {
  const channels = parseColor(color);
  const brightest = Math.max(...channels);
  return brightest > MAX_TEXT_GRAY_LEVEL || brightest - Math.min(...channels) > MIN_DOMINANCE;
}

/** An unknown colour counts as black. */
function parseColor(color: string | null): [red: number, green: number, blue: number] {
  const value = color === null ? 0 : Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}
