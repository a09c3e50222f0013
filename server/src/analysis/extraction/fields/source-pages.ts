import type { Block, DocumentLayout } from "../../layout/layout.types.ts";
import { getPageKey } from "../../page-key.ts";
import type { Span } from "../../quote.types.ts";
import { buildFragments, type Fragment } from "./fragments.ts";

/** A page prepared for reading labels and their values. */
export interface SourcePage {
  /** The whole text of the page. */
  span: Span;

  blocks: Block[];
  /** Built on the first call, since most pages of a booklet hold no field. */
  getFragments(): Fragment[];
  /** Returns the innermost heading above `block`. */
  getHeading(block: Block): Span | null;
}

export function buildSourcePages(layout: DocumentLayout): SourcePage[] {
  const blocksByPage = new Map<string, Block[]>(layout.pages.map((page) => [getPageKey(page), []]));
  for (const block of layout.blocks) blocksByPage.get(getPageKey(block.span))?.push(block);

  return layout.pages.map((pageText) => {
    const { documentId, page, text } = pageText;
    const blocks = blocksByPage.get(getPageKey(pageText)) ?? [];
    let fragments: Fragment[] | undefined;
    const span = { documentId, page, text, startOffset: 0, endOffset: text.length };
    return {
      span,
      blocks,
      getFragments: () => (fragments ??= buildFragments(span, pageText.words, blocks)),
      getHeading: (block) => layout.blocks[block.headingIndexes.at(-1) ?? -1]?.span ?? null,
    };
  });
}
