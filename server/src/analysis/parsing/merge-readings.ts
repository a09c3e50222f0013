import { overlapsOnLine, scaleBox } from "./geometry.ts";
import { createProjection } from "./image/projection.ts";
import type { ParsedPage, Point, Word } from "./parsing.types.ts";
import type { TextLayerPage } from "./pdf/read-text-layer.ts";

/** Combines a page's OCR result with its text layer, which is null for an image. Exact text wins. */
export function mergeReadings(textLayer: TextLayerPage | null, recognized: ParsedPage): ParsedPage {
  // A scan may include a blank page, but a photo without words is a failed photo.
  if (!textLayer) return { ...recognized, isReadable: recognized.words.length > 0 };

  const { page, quality } = textLayer;
  if (quality === "partial") return addMissingWords(page, recognized);
  const addsNothing = recognized.isReadable && recognized.words.length <= page.words.length;
  return quality === "sparse" && addsNothing ? page : recognized;
}

function addMissingWords(page: ParsedPage, recognized: ParsedPage): ParsedPage {
  const corners = recognized.correction?.corners;
  if (!corners || page.correction) return page;

  const projectPoint = createProjection(corners);
  const toPagePoint = (x: number, y: number): Point => {
    const point = projectPoint({ x: x / recognized.width, y: y / recognized.height });
    return { x: point.x * page.width, y: point.y * page.height };
  };
  const missingWords = recognized.words
    .map((word): Word => {
      const start = toPagePoint(word.x, word.y);
      const end = toPagePoint(word.x + word.width, word.y + word.height);
      const box = scaleBox({ ...start, width: end.x - start.x, height: end.y - start.y }, 1);
      return { ...word, ...box, fontHeight: box.height };
    })
    .filter((word) => word.width > 0 && word.height > 0)
    .filter((word) => !page.words.some((exactWord) => overlapsOnLine(exactWord, word)));
  return { ...page, words: [...page.words, ...missingWords] };
}
