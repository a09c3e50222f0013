const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Options for a generated API function whose response is a file. */
export const DOWNLOAD_OPTIONS = {
  responseType: "arraybuffer",
  responseValidator: undefined,
  timeout: DOWNLOAD_TIMEOUT_MS,
} as const;

/** Returns the body of a response that was requested with `DOWNLOAD_OPTIONS`. */
export function getResponseBytes(response: { data: unknown }): Uint8Array<ArrayBuffer> {
  // The generated types describe the default `responseType`, which is a Blob.
  return new Uint8Array(response.data as ArrayBuffer);
}
