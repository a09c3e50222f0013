import { crc32 } from "node:zlib";
import { LiteParse } from "@llamaindex/liteparse";
import sharp from "sharp";
import { FULL_FRAME, mapQuad } from "../src/analysis/parsing/geometry.ts";
import { toSharp } from "../src/analysis/parsing/image/page-source.ts";
import { createInverseProjection } from "../src/analysis/parsing/image/projection.ts";
import { warpRaster } from "../src/analysis/parsing/image/warp.ts";
import type { Quad } from "../src/analysis/parsing/parsing.types.ts";

const PNG_HEADER_OFFSETS = { type: 12, width: 16, height: 20, checksum: 29 };

/** Where the sheet lies in a photo: turned by a few degrees, and narrower at the top. */
const SHEET_CORNERS: Quad = [
  { x: 0.15, y: 0.06 },
  { x: 0.91, y: 0.09 },
  { x: 0.88, y: 0.94 },
  { x: 0.06, y: 0.91 },
];

/** Returns one page of a PDF as a PNG. */
export async function createScan(pdf: Buffer, { page = 1, dpi = 150 } = {}): Promise<Buffer> {
  const [screenshot] = await new LiteParse({ ocrEnabled: false, quiet: true, dpi }).screenshot(
    pdf,
    [page],
  );
  if (!screenshot) throw new RangeError(`The PDF has no page ${page}`);
  return screenshot.imageBuffer;
}

/** Returns a JPEG of `scan` lying on a desk, in perspective, slightly blurred and half in shadow. */
export async function createPhoto(
  scan: Buffer,
  { width = 1512, deskColor = [74, 54, 38] } = {},
): Promise<Buffer> {
  const height = Math.round((width * 4) / 3);
  const { data, info } = await sharp(scan)
    .removeAlpha()

    .raw()
    .toBuffer({ resolveWithObject: true });
  const frame = mapQuad(FULL_FRAME, createInverseProjection(SHEET_CORNERS));
  const photo = warpRaster({ ...info, data, channels: 3 }, frame, { width, height }, deskColor);
  const shadow = `<svg width="${width}" height="${height}">
    <linearGradient id="shadow" x2="1" y2="1">
      <stop stop-opacity="0.55"/><stop offset="1" stop-opacity="0.05"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`;
  return toSharp(photo)
    .blur(width / 2500)
    .composite([{ input: Buffer.from(shadow) }])
    .jpeg()
    .toBuffer();
}

/** Returns a copy of `png` whose header declares a square of `sidePx`. */
export function declarePngSize(png: Buffer, sidePx: number): Buffer {
  const { type, width, height, checksum } = PNG_HEADER_OFFSETS;
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(sidePx, width);
  bytes.writeUInt32BE(sidePx, height);
  bytes.writeUInt32BE(crc32(bytes.subarray(type, checksum)), checksum);
  return bytes;
}
