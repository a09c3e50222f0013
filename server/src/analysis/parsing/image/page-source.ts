import sharp, { type Metadata, type Sharp } from "sharp";
import { DocumentRejectedError } from "../document-rejected-error.ts";
import type { Size } from "../geometry.ts";
import type { DocumentFile } from "../parsing.types.ts";
import { getPdfPageSize, rasterizePdfPage } from "../pdf/pdfium.ts";
import { getRasterSize, limitScale, type Raster } from "./raster.ts";

const MAX_IMAGE_PIXEL_COUNT = 120_000_000;
const MAX_BUFFERED_IMAGE_BYTES = 400_000_000;

// The pools provide the parallelism, and a cached operation would keep a user's file open.
sharp.concurrency(1);
sharp.cache(false);

export interface PageReference extends DocumentFile {
  page: number;
}

/** A PDF page (sized in points) or an image (in pixels, after EXIF rotation), not yet decoded. */
export interface PageSource extends Size {
  /** Returns RGB on white at `scale` pixels per unit, or less if that would exceed the raster limits. */
  decodeRaster(scale: number): Promise<Raster>;
}

export async function openPage({ filePath, mimeType, page }: PageReference): Promise<PageSource> {
  if (mimeType !== "application/pdf") return openImage(filePath);
  const size = await getPdfPageSize(filePath, page);
  return {
    ...size,
    decodeRaster: async (scale) =>
      decodeRgb(sharp(await rasterizePdfPage(filePath, page, limitScale(size, scale)))),
  };
}

export async function openImage(filePath: string): Promise<PageSource> {
  // Phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  const image = sharp(filePath, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const metadata = await image.metadata().catch(rejectImage);
  const size = metadata.autoOrient;
  const maxPixelCount = getMaxPixelCount(metadata);
  if (size.width * size.height > maxPixelCount) {
    throw new DocumentRejectedError(
      "image_too_large",
      `Image of ${size.width} x ${size.height} pixels exceeds ${maxPixelCount} pixels`,
    );
  }
  return {
    ...size,
    decodeRaster: (scale) =>
      decodeRgb(image.clone().resize({ ...getRasterSize(size, scale), fit: "fill" })).catch(
        rejectImage,
      ),
  };
}

export function toSharp({ data, width, height, channels }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

/** A progressive JPEG or an interlaced PNG cannot be streamed, so all of it must fit in memory. */
function getMaxPixelCount({ isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  if (!isProgressive) return MAX_IMAGE_PIXEL_COUNT;
  const bytesPerSample = depth === "ushort" || chromaSubsampling === "4:4:4" ? 2 : 1;
  return Math.min(
    MAX_IMAGE_PIXEL_COUNT,
    Math.floor(MAX_BUFFERED_IMAGE_BYTES / (channels * bytesPerSample)),
  );
}

async function decodeRgb(image: Sharp): Promise<Raster> {
  const { data, info } = await image
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: 3 };
}

function rejectImage(error: Error): never {
  throw new DocumentRejectedError("file_corrupt", error.message);
}
