/** Converts liteparse's `aarrggbb` to `#rrggbb`. */
export function toHexColor(argb: string | undefined): string | null {
  return argb === undefined ? null : `#${argb.slice(2)}`;
}

/** Returns the alpha of an `aarrggbb` colour from 0 to 1. An unknown colour counts as opaque. */
export function getOpacity(argb: string | undefined): number {
  return argb === undefined ? 1 : Number.parseInt(argb.slice(0, 2), 16) / 255;
}
