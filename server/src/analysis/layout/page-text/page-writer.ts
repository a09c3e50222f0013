import type { Box, Span } from "../../quote.types.ts";
import type { PageText, WordPosition } from "../layout.types.ts";
import type { TextLine } from "../lines/text-line.ts";
import type { HyphenResolver } from "./hyphenation.ts";

type PageIdentity = Omit<PageText, "text" | "words">;

interface WrittenBlock {
  /** Starts after the first marker. */
  span: Span;
  /** One per cell. Each starts after the cell's symbol. */
  cellSpans: Span[];
}

/** Builds the text of one page, block by block. */
export interface PageWriter {
  /** Appends one line of text. A block outside a table is one cell. */
  writeBlock(cells: TextLine[][]): WrittenBlock;
  getPageText(): PageText;
}

export function createPageWriter(
  identity: PageIdentity,
  resolveHyphen: HyphenResolver,
): PageWriter {
  const blockTexts: string[] = [];
  const words: WordPosition[] = [];
  let blockOffset = 0;
  let blockText = "";
  let separator = "";

  function writeWord(text: string, { x, y, width, height }: Box): void {
    const startOffset = blockOffset + blockText.length + separator.length;
    blockText += separator + text;
    separator = " ";
    const { round } = Math;
    words.push([
      startOffset,
      startOffset + text.length,
      round(x),
      round(y),
      round(width),
      round(height),
    ]);
  }

  /** Returns the range of the cell within `blockText`. */
  function writeCell(lines: TextLine[], cellIndex: number): [start: number, end: number] {
    let start = blockText.length + separator.length;
    lines.forEach((line, lineIndex) => {
      if (line.marker) {
        writeWord(line.marker.text, line.marker);
        const isPartOfValue = cellIndex > 0 && line.marker.kind === "number";
        if (lineIndex === 0 && !isPartOfValue) start = blockText.length + separator.length;
      }
      writeLineWords(line, lines[lineIndex + 1]);
    });
    return [Math.min(start, blockText.length), blockText.length];
  }

  function writeLineWords(line: TextLine, nextLine: TextLine | undefined): void {
    const lastWord = line.words.at(-1);
    const nextWord = nextLine?.marker ? undefined : nextLine?.words[0];
    for (const word of line.words) {
      const joinedText =
        word === lastWord && nextWord ? resolveHyphen(word.text, nextWord.text) : null;
      writeWord(joinedText ?? word.text, word);
      if (joinedText !== null) separator = "";
    }
  }

  function createSpan(start: number, end: number): Span {
    return {
      documentId: identity.documentId,
      page: identity.page,
      startOffset: blockOffset + start,
      endOffset: blockOffset + end,
      text: blockText.slice(start, end),
    };
  }

  return {
    writeBlock(cells) {
      const ranges = cells.map(writeCell);
      const span = createSpan(ranges[0]?.[0] ?? 0, blockText.length);
      const cellSpans = ranges.map(([start, end]) => createSpan(start, end));
      blockTexts.push(blockText);
      blockOffset += blockText.length + 1;
      blockText = "";
      separator = "";
      return { span, cellSpans };
    },
    getPageText: () => ({ ...identity, text: blockTexts.join("\n"), words }),
  };
}
