import { normalizeLine } from "../../http/input.ts";

const MAX_FILE_NAME_LENGTH = 200;

/** React Native percent-encodes the names of file parts. Other clients send "50%" as it is. */
function decodeFileName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

export function normalizeFileName(name: string): string {
  return (
    normalizeLine(decodeFileName(name)).normalize().slice(0, MAX_FILE_NAME_LENGTH) || "Document"
  );
}
