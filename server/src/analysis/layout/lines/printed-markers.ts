import type { Word } from "../../parsing/parsing.types.ts";
import { createSymbolMarker, type Marker, type SymbolKind } from "./marker.ts";

const UNICODE_SYMBOLS: [SymbolKind, string][] = [
  ["tick", "✓✔☑✅√🗸"],
  ["cross", "✗✘✕✖☒❌×🗴🗶"],
  ["warning", "!⚠❗"],
  ["bullet", "•●◦○▪▫■□◆◇♦❖‣▶►▸➢➤➔→›»>·∙⁃‐-–—−"],
];

/** The characters under which symbol fonts encode ticks and crosses. Their other glyphs are bullets. */
const WINGDINGS = { fontName: /wingdings/i, ticks: "üþ", crosses: "ûý" };
const SYMBOL_FONTS = [
  { fontName: /wingdings.?2/i, ticks: "PR", crosses: "OQSTÍÎÏÐÑÒÓ" },
  WINGDINGS,
  { fontName: /dingbats/i, ticks: "34", crosses: "5678" },
  { fontName: /webdings/i, ticks: "a", crosses: "r" },
  { fontName: /awesome/i, ticks: "\fX]", crosses: "\rW\\^" },
];
/** Symbol fonts without a Unicode map yield their character code plus this offset. */
const SYMBOL_CODE_OFFSET = 0xf000;
const UNMAPPED_GLYPH = /^[\p{Co}\uFFFD]$/u;

/** What OCR makes of a symbol. None of these is a word that starts a sentence. */
const OCR_SYMBOLS: [SymbolKind, RegExp][] = [
  ["tick", /^(?:[vVY¥][/'’"”v]?|[/\\<«&]?\/|J)$/],
  ["cross", /^(?:[xX%®]{1,2}|[¥>}]?K)$/],
  ["bullet", /^[«»*+=°©¢§~|eo.]$/],
];

const NUMBER_STYLES: [style: string, pattern: RegExp][] = [
  ["1.1.1", /^[A-Z]?\d{1,2}(?:\.\d{1,2}){2,3}\.?$/],
  ["1.1", /^[A-Z]?\d{1,2}\.[1-9]\d?\.?$/],
  ["1.", /^\d{1,2}[a-z]?\.$/],
  ["(1)", /^[([]?\d{1,2}[)\]）]$/],
  ["(i)", /^[([]?[ivx]{1,5}[)\]]$/],
  ["i.", /^[ivx]{1,5}\.$/],
  ["(a)", /^[([]?([a-z])\1?[)\]]\.?$/],
  ["a.", /^[a-z]\.$/],
  ["(A)", /^\(?[A-Z]\)$/],
  ["A.", /^(?:[A-Z]|[IVX]{2,4})\.$/],
];
const NUMBER_PUNCTUATION = /[.)\]）]/;

/** Letters that serve as markers only before a tab or a capital. */
const LETTER_SYMBOLS = new Map<string, SymbolKind>([
  ["o", "bullet"],
  ["x", "cross"],
  ["X", "cross"],
]);
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;
const BARE_NUMBER = /^(?:\d{1,2}|[a-zA-Z])$/;

/** Reads the first word of a line as a marker. Without a `nextWord`, a wide gap follows it. */
export function readPrintedMarker(word: Word, nextWord: Word | undefined): Marker | null {
  const isAlone = nextWord === undefined;
  const canBeLetterSymbol = isAlone || CAPITALIZED_WORD.test(nextWord.text);
  const kind = findSymbolKind(word) ?? (canBeLetterSymbol ? LETTER_SYMBOLS.get(word.text) : null);
  if (kind) return createSymbolMarker(kind, word);
  const style = findNumberStyle(isAlone && isBareNumber(word.text) ? `${word.text}.` : word.text);
  const { x, y, width, height, text } = word;
  return style ? { x, y, width, height, kind: "number", text, style } : null;
}

/** True for a number or letter without punctuation, which is a marker only before a tab. */
export function isBareNumber(text: string): boolean {
  return BARE_NUMBER.test(text);
}

/** Returns the kind of list symbol that `word` is, or null for ordinary text. */
function findSymbolKind({ text, fontName }: Word): SymbolKind | null {
  if (text.length > 2 || text === "") return null;
  const unicodeKind = UNICODE_SYMBOLS.find(([, symbols]) => symbols.includes(text))?.[0];
  if (unicodeKind) return unicodeKind;
  if (fontName === "") return OCR_SYMBOLS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  if (text.length > 1) return null;

  const font = SYMBOL_FONTS.find((candidate) => candidate.fontName.test(fontName));
  const code = text.charCodeAt(0);
  const character =
    code >= SYMBOL_CODE_OFFSET ? String.fromCharCode(code - SYMBOL_CODE_OFFSET) : text;
  const { ticks, crosses } = font ?? WINGDINGS;
  if (ticks.includes(character)) return "tick";
  if (crosses.includes(character)) return "cross";
  return font || UNMAPPED_GLYPH.test(text) ? "bullet" : null;
}

/** Returns the first number of the style that `text` is in ("(a)" for "(c)"), or null. */
function findNumberStyle(text: string): string | null {
  if (!NUMBER_PUNCTUATION.test(text)) return null;
  return NUMBER_STYLES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
