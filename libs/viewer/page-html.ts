import type { Box } from "@/api/generated";

import { getBoundingBox } from "./highlights";

/** The page may load nothing but its own inline image, style and script. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

interface PageHtmlOptions {
  imageDataUri: string;
  boxes: Box[];
  /** The width of the page as a multiple of the viewport's. Pinching zooms further. */
  zoom: number;
}

function formatPercentage(fraction: number): string {
  return `${(fraction * 100).toFixed(2)}%`;
}

function buildMarkHtml({ x, y, width, height }: Box): string {
  const declarations = Object.entries({ left: x, top: y, width, height }).map(
    ([property, fraction]) => `${property}:${formatPercentage(fraction)}`,
  );
  return `<mark style="${declarations.join(";")}"></mark>`;
}

/** Builds the viewer's page. It holds an image and numbers, and no text from the user or a document. */
export function buildPageHtml({ imageDataUri, boxes, zoom }: PageHtmlOptions): string {
  const target = getBoundingBox(boxes) ?? { x: 0, y: 0, width: 0, height: 0 };
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>
  body { display: flex; min-height: 100vh; margin: 0; }
  main { position: relative; flex: none; width: ${formatPercentage(zoom)}; margin: auto 0; }
  img { display: block; width: 100%; }
  #marks { position: absolute; inset: 0; mix-blend-mode: multiply; }
  mark { position: absolute; border-radius: 1px; background: #ffe566; box-shadow: 0 0 0 2px #ffe566; }
</style>
</head>
<body>
<main><img alt="The page of your document" src="${imageDataUri}"><div id="marks">${boxes.map(buildMarkHtml).join("")}</div></main>
<script>
  const target = ${JSON.stringify(target)};
  // Centres the target, or shows its start when it is larger than the viewport.
  function getScrollOffset(start, length, pageLength, viewportLength) {
    return start * pageLength - Math.max(12, (viewportLength - length * pageLength) / 2);
  }
  // The page gets its size when the image has loaded and the web view has been laid out.
  const page = document.querySelector("main");
  new ResizeObserver(() => {
    scrollTo(
      getScrollOffset(target.x, target.width, page.offsetWidth, visualViewport.width),
      getScrollOffset(target.y, target.height, page.offsetHeight, visualViewport.height),
    );
  }).observe(page);
</script>
</body>
</html>`;
}
