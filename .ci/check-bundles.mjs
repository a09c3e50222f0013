// Usage: node .ci/check-bundles.mjs EXPORT_DIRECTORY
// Reads the exported bundles' source maps, and fails if a bundle holds a development-only file.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FORBIDDEN_DIRECTORIES = ["/dev/", "/test/", "/e2e/", "/server/"];
const ENTRY_PATH = "/index.ts";

function readSourcePaths(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

for (const platform of ["ios", "android"]) {
  const sourcePaths = readSourcePaths(process.argv[2], platform);
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)),
  );

  // If Expo wrote paths in another form, the filter above would match nothing and prove nothing.
  assert(sourcePaths.includes(ENTRY_PATH), `The ${platform} source map lacks ${ENTRY_PATH}.`);
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The ${platform} bundle holds ${forbiddenPaths.join(", ")}.`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
