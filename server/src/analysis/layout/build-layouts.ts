import type { ParsedDocument, ParsedPage } from "../parsing/parsing.types.ts";
import { createDraftBlock, type DraftBlock } from "./blocks/draft-block.ts";
import { markChapterTabs, markNavigationBlocks } from "./blocks/navigation.ts";
import { createOpenTable } from "./blocks/open-table.ts";
import { joinFragments } from "./blocks/paragraphs.ts";
import { buildRegionBlocks } from "./blocks/region-blocks.ts";
import { isolateSidebar } from "./blocks/sidebars.ts";
import type { DocumentLayout } from "./layout.types.ts";
import { attachMarkers } from "./lines/attach-markers.ts";
import { type BodyStyle, measureBodyStyle, measurePageBodyStyle } from "./lines/body-style.ts";
import { findBoilerplateLines, type PageLines } from "./lines/boilerplate.ts";
import { buildLines } from "./lines/build-lines.ts";
import { findSeparators, type Separators } from "./lines/separators.ts";
import type { TextLine } from "./lines/text-line.ts";
import { separateTranslations } from "./lines/translations.ts";
import { linkBlocks } from "./outline/outline.ts";
import { finalizeBlocks } from "./page-text/finalize-blocks.ts";
import { createHyphenResolver } from "./page-text/hyphenation.ts";
import { createPageWriter } from "./page-text/page-writer.ts";

interface PreparedPage extends PageLines {
  separators: Separators;
  translations: TextLine[];
}

/** Returns one layout per PDF and one per run of consecutive photos, in the order of `documents`. */
export function buildLayouts(documents: ParsedDocument[]): DocumentLayout[] {
  const groups: ParsedDocument[][] = [];
  for (const document of documents) {
    const group = groups.at(-1);
    if (group?.every(isPhoto) && isPhoto(document)) group.push(document);
    else groups.push([document]);
  }
  return groups.map(buildLayout);
}

function isPhoto(document: ParsedDocument): boolean {
  return document.mimeType !== "application/pdf";
}

function buildLayout(documents: ParsedDocument[]): DocumentLayout {
  const pages = documents.flatMap((document) => document.pages);
  const preparedPages = pages.map(preparePage);
  const documentStyle = measureBodyStyle(preparedPages.flatMap((page) => page.lines));
  const draftsByPage = buildDraftBlocks(preparedPages, documentStyle);
  markChapterTabs(draftsByPage);
  const contentByPage = draftsByPage.map((drafts) =>
    drafts.filter((draft) => draft.kind !== "boilerplate"),
  );
  linkBlocks(contentByPage, documentStyle.fontHeight);

  const resolveHyphen = createHyphenResolver(pages);
  const writers = documents.flatMap(({ documentId, pages: documentPages }) =>
    documentPages.map(({ page, width, height }) =>
      createPageWriter({ documentId, page, width, height }, resolveHyphen),
    ),
  );
  const blocks = finalizeBlocks(draftsByPage.flat(), writers);
  return { pages: writers.map((writer) => writer.getPageText()), blocks };
}

function preparePage({ words, shapes, height }: ParsedPage): PreparedPage {
  const separators = findSeparators(shapes);
  const lines = attachMarkers(buildLines(words, separators), shapes, separators);
  const { english, translations } = separateTranslations(lines);
  return { height, lines: english, translations, separators };
}

/** Boilerplate goes to the end of its page, so that it never interrupts the content. */
function buildDraftBlocks(pages: PreparedPage[], documentStyle: BodyStyle): DraftBlock[][] {
  const boilerplateLines = findBoilerplateLines(pages, documentStyle.fontHeight);
  const table = createOpenTable();
  return pages.map(({ lines, translations, separators }, pageIndex) => {
    const contentLines = lines.filter((line) => !boilerplateLines.has(line));
    const body = measurePageBodyStyle(contentLines, documentStyle);
    const blocks = buildRegionBlocks(contentLines, { pageIndex, separators, body }, table);
    markNavigationBlocks(blocks, pages.length);
    isolateSidebar(blocks);
    const boilerplateBlocks = [translations, lines.filter((line) => boilerplateLines.has(line))]
      .flatMap(joinFragments)
      .map((line) => createDraftBlock("boilerplate", [line], pageIndex));
    return [...blocks, ...boilerplateBlocks];
  });
}
