import { parseDocuments } from "./parse-documents.ts";
import { createParserPools } from "./parser-pools.ts";
import type { DocumentParser } from "./parsing.types.ts";

/** Create one parser per process and share it. Child processes start on demand. */
export function createDocumentParser(): DocumentParser {
  const pools = createParserPools();
  return {
    keepWarm: (poolName) => pools[poolName].keepWarm(),
    inspectDocument: (filePath) => pools.request.runTask("inspectDocument", filePath),
    renderPage: (request) => pools.request.runTask("renderPage", request),
    parseDocuments: (files, options) => parseDocuments(pools, files, options),
    async close() {
      await Promise.all(Object.values(pools).map((pool) => pool.close()));
    },
  };
}
