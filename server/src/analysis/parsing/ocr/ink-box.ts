import { MAX_INK_LEVEL } from "../image/pixels.ts";
import type { Raster } from "../image/raster.ts";
import type { RecognizedWord } from "./tesseract.ts";

/** More than the gap under the dot of an "i", and less than the gap between lines. */
const MAX_ROW_GAP_PX = 3;

/** Tesseract's word boxes can reach far above or below the word. This trims one to its main band of ink. */
export function trimToInk(word: RecognizedWord, page: Raster): RecognizedWord {
  const { x, y, width, height } = word;
  const bands: { top: number; bottom: number; inkCount: number }[] = [];
  for (let row = y; row < y + height; row++) {
    const levels = page.data.subarray(row * page.width + x, row * page.width + x + width);
    const inkCount = levels.reduce((count, level) => count + Number(level <= MAX_INK_LEVEL), 0);
    if (inkCount === 0) continue;
    const band = bands.at(-1);
    if (band && row - band.bottom <= MAX_ROW_GAP_PX) {
      band.bottom = row + 1;
      band.inkCount += inkCount;
    } else {
      bands.push({ top: row, bottom: row + 1, inkCount });
    }
  }
  const [main] = bands.sort((first, second) => second.inkCount - first.inkCount);
  return main ? { ...word, y: main.top, height: main.bottom - main.top } : word;
}
