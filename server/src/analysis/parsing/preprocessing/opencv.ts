import { createRequire } from "node:module";
import type * as OpenCv from "@techstark/opencv-js";
import type { Box } from "../../quote.types.ts";
import type { Size } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";

export type Mat = OpenCv.Mat;

/** A connected region of a mask. */
export interface Component extends Box {
  label: number;
  pixelCount: number;
}

// The module is a thenable that resolves to itself, so `await` or `import()` of it never returns.
export const cv: typeof OpenCv = createRequire(import.meta.url)("@techstark/opencv-js");
await new Promise<void>((resolve) => Object.assign(cv, { onRuntimeInitialized: () => resolve() }));

const allocations: { delete(): void }[] = [];

/** OpenCV objects are not garbage collected. This frees those that `compute` passes to `trackAllocation`. */
export function withMatScope<Result>(compute: () => Result): Result {
  const outerCount = allocations.length;
  try {
    return compute();
  } finally {
    for (const allocation of allocations.splice(outerCount)) allocation.delete();
  }
}

export function trackAllocation<Allocation extends { delete(): void }>(
  allocation: Allocation,
): Allocation {
  allocations.push(allocation);
  return allocation;
}

export function createMat(): Mat {
  return trackAllocation(new cv.Mat());
}

/** Copies a grey raster into OpenCV's memory. */
export function toMat({ data, width, height }: Raster): Mat {
  const mat = trackAllocation(new cv.Mat(height, width, cv.CV_8UC1));
  mat.data.set(data);
  return mat;
}

/** Copies a one-channel Mat out of OpenCV's memory. */
export function toRaster({ data, cols, rows }: Mat): Raster {
  return { data: data.slice(), width: cols, height: rows, channels: 1 };
}

export function resizeMat(source: Mat, { width, height }: Size): Mat {
  const result = createMat();
  cv.resize(
    source,
    result,
    new cv.Size(Math.ceil(width), Math.ceil(height)),
    0,
    0,
    cv.INTER_LINEAR,
  );
  return result;
}

export function shrinkMat(source: Mat, factor: number): Mat {
  return resizeMat(source, { width: source.cols / factor, height: source.rows / factor });
}

/** Applies a `cv.MORPH_*` operation with a square kernel. */
export function applyMorphology(source: Mat, operation: number, size: number): Mat {
  const kernel = trackAllocation(cv.getStructuringElement(cv.MORPH_RECT, new cv.Size(size, size)));
  const result = createMat();
  cv.morphologyEx(source, result, operation, kernel);
  return result;
}

/** `labels` receives each pixel's component label as a 32-bit integer, 0 for the background. */
export function findComponents(mask: Mat, labels?: Mat): Component[] {
  return withMatScope(() => {
    const statistics = createMat();
    const labelCount = cv.connectedComponentsWithStats(
      mask,
      labels ?? createMat(),
      statistics,
      createMat(),
    );
    const values = statistics.data32S;
    return Array.from({ length: labelCount - 1 }, (_, index) => {
      const label = index + 1;
      const [x = 0, y = 0, width = 0, height = 0, pixelCount = 0] = values.subarray(
        label * statistics.cols,
      );
      return { label, x, y, width, height, pixelCount };
    });
  });
}
