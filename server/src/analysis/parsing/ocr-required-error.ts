/** The documents have pages that need OCR, and the caller did not allow it. */
export class OcrRequiredError extends Error {}
