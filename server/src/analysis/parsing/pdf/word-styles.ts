import { clampValue, findDominantKey, getMedian } from "../../statistics.ts";
import { decodeBoldSequence } from "../bold-sequence.ts";
import { roundCoordinate } from "../geometry.ts";
import { isBoldFont, isSymbolFont } from "./fonts.ts";
import { fitGlyphWidths, getWidthError, type GlyphWidths } from "./glyph-widths.ts";
import type { RunWord, TextRun } from "./text-runs.ts";

const TYPICAL_BOLD_WIDTH_RATIO = 1.06;
const MIN_REGULAR_WORD_COUNT = 100;
const LINE_BOX_TOLERANCE_EM = 0.0002;
// Evidence of weight is measured as a difference in word width.
const WEIGHT_CHANGE_COST_EM = 0.05;
const MAX_WIDTH_EVIDENCE_EM = 0.15;
const LINE_BOX_EVIDENCE_EM = 0.3;

interface FontMetrics {
  glyphWidths: GlyphWidths;
  lineBoxEm: number;
}

/**
 * Sets each word's own style in place. liteparse reports only the font of a run's first glyph, which
 * hides where a bullet or a bold term ends, so the rest is inferred from the words' dimensions.
 */
export function assignWordStyles(runs: TextRun[]): void {
  const bodyRuns = selectDominantFont(runs);
  const bodySample = bodyRuns[0]?.[0];
  if (!bodySample) return;

  for (const run of runs) {
    const { fontName } = run[0].word;
    if (isSymbolFont(fontName)) restoreBodyFont(run, bodySample);
    if (isBoldFont(fontName, bodySample.word.fontName)) {
      for (const { word } of run) word.isBold = true;
    }
  }
  inferWeights(
    selectDominantFont(runs.filter(([{ word }]) => !word.isBold)),
    selectDominantFont(runs.filter(([{ word }]) => word.isBold)),
  );
}

function selectDominantFont(runs: TextRun[]): TextRun[] {
  const fontName = findDominantKey(
    runs,
    ([{ word }]) => word.fontName,
    (run) => run.length,
  );
  return runs.filter(([{ word }]) => word.fontName === fontName);
}

/** Gives the text after a symbol-font bullet the name, size and baseline of the body font. */
function restoreBodyFont(run: TextRun, sample: RunWord): void {
  if (run.slice(1).every(({ word }) => word.text.length === 1)) return;
  for (const { word, lineBox } of run.slice(1)) {
    const scale = lineBox.height / sample.lineBox.height;
    word.fontName = sample.word.fontName;
    word.fontHeight = word.height = roundCoordinate(sample.word.fontHeight * scale);
    word.y = roundCoordinate(lineBox.y + (sample.word.y - sample.lineBox.y) * scale);
    word.color = sample.word.color;
  }
}

function inferWeights(regularRuns: TextRun[], boldRuns: TextRun[]): void {
  const regularWords = regularRuns.flat().map(({ word }) => word);
  if (regularWords.length < MIN_REGULAR_WORD_COUNT || boldRuns.length === 0) return;

  const regularWidths = fitGlyphWidths(regularWords);
  const boldWidths = fitGlyphWidths(
    boldRuns.map(([{ word }]) => word),
    regularWidths.map((width) => width * TYPICAL_BOLD_WIDTH_RATIO),
  );
  const regular = { glyphWidths: regularWidths, lineBoxEm: measureLineBox(regularRuns) };
  const bold = { glyphWidths: boldWidths, lineBoxEm: measureLineBox(boldRuns) };

  for (const run of [...regularRuns, ...boldRuns]) {
    const evidence = run.map((runWord) => getBoldEvidence(runWord, regular, bold));
    evidence[0] = run[0].word.isBold ? Infinity : -Infinity;
    const boldFlags = decodeBoldSequence(evidence, WEIGHT_CHANGE_COST_EM);
    for (const [index, { word }] of run.entries()) word.isBold = boldFlags[index] === true;
  }
}

function getBoldEvidence(runWord: RunWord, regular: FontMetrics, bold: FontMetrics): number {
  const getMisfit = (font: FontMetrics): number =>
    Math.abs(getWidthError(runWord.word, font.glyphWidths));
  const getLineBoxEvidence = (font: FontMetrics): number =>
    Math.abs(getLineBoxEm(runWord) - font.lineBoxEm) < LINE_BOX_TOLERANCE_EM
      ? LINE_BOX_EVIDENCE_EM
      : 0;
  return (
    clampValue(
      getMisfit(regular) - getMisfit(bold),
      -MAX_WIDTH_EVIDENCE_EM,
      MAX_WIDTH_EVIDENCE_EM,
    ) +
    getLineBoxEvidence(bold) -
    getLineBoxEvidence(regular)
  );
}

function measureLineBox(runs: TextRun[]): number {
  return getMedian(runs.map(([firstWord]) => getLineBoxEm(firstWord)));
}

function getLineBoxEm({ word, lineBox }: RunWord): number {
  return lineBox.height / word.fontHeight;
}
