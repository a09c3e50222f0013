import type { Box } from "../../quote.types.ts";
import type { ListMarker } from "../layout.types.ts";

export type SymbolKind = Exclude<ListMarker, "number">;

const SYMBOL_TEXTS: Record<SymbolKind, string> = {
  bullet: "•",
  tick: "✓",
  cross: "✗",
  warning: "!",
};

/** A bullet, number, tick or cross. `text` is a number as printed, or else a standard symbol. */
export interface Marker extends Box {
  kind: ListMarker;
  text: string;
  /** Equal for the markers of one list, such as "(a)" and "(b)". */
  style: string;
}

export function createSymbolMarker(kind: SymbolKind, source: Box & { text?: string }): Marker {
  const { x, y, width, height } = source;
  const style = kind === "bullet" ? (source.text ?? kind) : kind;
  // A dash stays as printed, since it may turn out to be punctuation.
  const text = style === "-" ? style : SYMBOL_TEXTS[kind];
  return { x, y, width, height, kind, text, style };
}

export function isTickOrCross(marker: Marker): marker is Marker & { kind: "tick" | "cross" } {
  return marker.kind === "tick" || marker.kind === "cross";
}
