import { unescape } from "node:querystring";
import { normalizeLine } from "../../http/input.ts";

const MAX_FILE_NAME_LENGTH = 200;

/** React Native percent-encodes the names of file parts. `unescape` leaves a plain "50%" as it is. */
export function normalizeFileName(name: string): string {
  return normalizeLine(unescape(name)).normalize().slice(0, MAX_FILE_NAME_LENGTH) || "Document";
}
