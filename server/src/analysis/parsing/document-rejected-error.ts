export type DocumentRejectionCode =
  | "file_protected"
  | "file_empty"
  | "file_corrupt"
  | "file_type_unsupported"
  | "image_too_large"
  | "too_many_scanned_pages";

/** The file itself is at fault, so parsing it again gives the same result. */
export class DocumentRejectedError extends Error {
  readonly code: DocumentRejectionCode;

  constructor(code: DocumentRejectionCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "DocumentRejectedError";
    this.code = code;
  }
}
