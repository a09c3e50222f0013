import type { Span } from "../../quote.types.ts";
import type { DraftBlock, DraftCell } from "../blocks/draft-block.ts";
import type { Block, TableCell } from "../layout.types.ts";
import { isTickOrCross } from "../lines/marker.ts";
import { sliceSpan } from "../spans.ts";
import type { PageWriter } from "./page-writer.ts";

/** Many policies set these defined terms in bold wherever they occur. */
const PARTY_PRONOUN = /^(?:we|you|your|our|us)(?:['’]\w+)?$/i;

/** Writes each draft to the writer of its page, and turns its links into indexes and spans. */
export function finalizeBlocks(drafts: DraftBlock[], writers: PageWriter[]): Block[] {
  const indexByDraft = new Map(drafts.map((draft, index) => [draft, index]));
  const findIndex = (draft: DraftBlock | null | undefined): number | null =>
    draft ? (indexByDraft.get(draft) ?? null) : null;
  const spanByCell = new Map<DraftCell, Span>();

  return drafts.map((draft, index): Block => {
    const writer = writers[draft.pageIndex];
    if (!writer) throw new RangeError(`writers has no entry for pageIndex ${draft.pageIndex}.`);
    const { kind } = draft;
    const cellLines = kind === "table_row" ? draft.cells.map((cell) => cell.lines) : [draft.lines];
    const { span, cellSpans } = writer.writeBlock(cellLines);
    const base = {
      index,
      span,
      box: draft.box,
      fontHeight: draft.fontHeight,
      boldPrefix: findBoldPrefix(draft, span),
      headingIndexes: draft.headings.flatMap((heading) => findIndex(heading) ?? []),
      continuesIndex: findIndex(draft.continues),
      rowHeaderIndex: findIndex(draft.scope?.rowHeader),
    };
    if (kind === "list_item") {
      const marker = draft.marker?.kind ?? "bullet";
      return { kind, marker, leadInIndex: findIndex(draft.leadIn), ...base };
    }
    if (kind !== "table_row") return { kind, ...base };
    const cells = draft.cells.map((cell, cellIndex) =>
      finalizeCell(cell, cellSpans[cellIndex] ?? span, spanByCell),
    );
    return { kind, isHeaderRow: draft.isHeaderRow, cells, ...base };
  });
}

function finalizeCell(cell: DraftCell, span: Span, spanByCell: Map<DraftCell, Span>): TableCell {
  spanByCell.set(cell, span);
  const marker = cell.lines[0]?.marker;
  return {
    span,
    box: cell.box,
    mark: marker && isTickOrCross(marker) ? marker.kind : null,
    columnHeaders: cell.columnHeaders.flatMap((header) => spanByCell.get(header) ?? []),
  };
}

function findBoldPrefix(draft: DraftBlock, span: Span): Span | null {
  if (!draft.lines[0]?.words[0]?.isBold) return null;
  let endOffset = 0;
  for (const word of (draft.cells[0] ?? draft).lines.flatMap((line) => line.words)) {
    if (!word.isBold) break;
    // A broken word may have lost its hyphen, so the search leaves out the last character.
    const wordOffset = span.text.indexOf(word.text.slice(0, -1) || word.text, endOffset);
    endOffset =
      wordOffset + word.text.length - Number(!span.text.startsWith(word.text, wordOffset));
  }
  const prefix = sliceSpan(span, 0, endOffset);
  return PARTY_PRONOUN.test(prefix.text) ? null : prefix;
}
