import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import Tesseract from "tesseract.js";
import type { Box } from "../../quote.types.ts";
import type { Raster } from "../image/raster.ts";
import { normalizeWordText } from "../word-text.ts";

/** A word as Tesseract read it, with the box of its ink in pixels. */
export interface RecognizedWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

const SEGMENTATION_MODES = { page: Tesseract.PSM.AUTO, line: Tesseract.PSM.SINGLE_LINE };

let workerPromise: Promise<Tesseract.Worker> | undefined;

/** Returns the words of a grey page by line. A line may run across several columns. */
export async function recognizeLines(
  page: Raster,
  extent: keyof typeof SEGMENTATION_MODES,
): Promise<RecognizedWord[][]> {
  workerPromise ??= startWorker();
  const worker = await workerPromise;
  await worker.setParameters({ tessedit_pageseg_mode: SEGMENTATION_MODES[extent] });
  const { data } = await worker.recognize(encodePgm(page), {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words }) => words.map(convertWord));
}

async function startWorker(): Promise<Tesseract.Worker> {
  const dataDirectory = dirname(createRequire(import.meta.url).resolve("@tesseract.js-data/eng"));
  const worker = await Tesseract.createWorker("eng", Tesseract.OEM.LSTM_ONLY, {
    // By default the language data is downloaded and cached in the working directory.
    langPath: join(dataDirectory, "4.0.0_best_int"),
    cacheMethod: "none",
    // The failed call also rejects. Without a handler the error is rethrown and ends the process.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    // Banners are already inverted, so a second pass over each doubtful line gains nothing.
    tessedit_do_invert: "0",
    user_defined_dpi: "220",
    // Silences diagnostics. The path is in the WebAssembly module's own file system.
    debug_file: "/dev/null",
  });
  return worker;
}

/** PGM has no compression, so it costs nothing to write and read. */
function encodePgm({ data, width, height }: Raster): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
}

function convertWord({ text, confidence, bbox }: Tesseract.Word): RecognizedWord {
  const box = { x: bbox.x0, y: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 };
  return { ...box, text: normalizeWordText(text), confidence };
}
