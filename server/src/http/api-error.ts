import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_period: 400,
  code_invalid: 400,
  google_token_invalid: 400,
  invite_invalid: 400,
  receipt_invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  limit_reached: 403,
  household_read_only: 403,
  google_not_configured: 403,
  purchases_unavailable: 403,
  not_found: 404,
  already_in_household: 409,
  end_date_missing: 409,
  last_document: 409,
  no_previous_version: 409,
  no_ready_policy: 409,
  policy_not_failed: 409,
  receipt_in_use: 409,
  trial_used: 409,
  file_too_large: 413,
  image_too_large: 413,
  too_many_files: 413,
  too_many_pages: 413,
  too_many_scanned_pages: 413,
  file_type_unsupported: 415,
  file_corrupt: 422,
  file_empty: 422,
  file_protected: 422,
  question_too_long: 422,
  rate_limited: 429,
  too_many_uploads: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const planLimitSchema = z
  .enum(["policies", "pdfs", "questions", "reminders", "household"])
  .meta({ id: "PlanLimit" });

export const errorResponseSchema = z
  .object({
    // Object.keys widens the key type to string.
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: "ErrorCode" }),
    message: z.string().meta({ description: "For developers. The app words each code itself." }),
    limit: planLimitSchema.optional(),
    fileName: z.string().optional().meta({ description: "The refused file of an upload." }),
  })
  .meta({ id: "ErrorResponse" });
type ErrorResponse = z.infer<typeof errorResponseSchema>;

type ApiErrorOptions = Pick<ErrorResponse, "limit" | "fileName"> & ErrorOptions;

export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(code: ErrorCode, message: string, { cause, ...details }: ApiErrorOptions = {}) {
    super(message, { cause });
    this.status = STATUS_BY_ERROR_CODE[code];
    this.body = { code, message, ...details };
  }
}
