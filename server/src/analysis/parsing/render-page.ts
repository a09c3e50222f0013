import { openPage, toSharp } from "./image/page-source.ts";
import { getRasterSize } from "./image/raster.ts";
import { decodeCorrectedPage } from "./image/warp.ts";
import type { PageRenderRequest } from "./parsing.types.ts";

const JPEG_QUALITY = 82;

/** Returns a JPEG that is `widthPx` wide, or narrower for a page too tall for the raster limits. */
export async function renderPage(request: PageRenderRequest): Promise<Buffer> {
  const { correction, widthPx } = request;
  const source = await openPage(request);
  const aspectRatio = correction?.aspectRatio ?? source.width / source.height;
  const size = getRasterSize({ width: 1, height: 1 / aspectRatio }, widthPx);
  const raster = correction
    ? await decodeCorrectedPage(source, correction.corners, size)
    : await source.decodeRaster(size.width / source.width);
  return toSharp(raster)
    .resize({ ...size, fit: "fill" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
