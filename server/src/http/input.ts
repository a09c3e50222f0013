import { z } from "zod";
import { ApiError, type ErrorCode } from "./api-error.ts";

const WHITESPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;
const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

/** Joins pasted lines and removes control characters, including the NUL that PostgreSQL rejects. */
export function normalizeLine(text: string): string {
  return text.replace(WHITESPACE_OR_CONTROL_PATTERN, " ").trim();
}

export function removeSeparators(text: string): string {
  return text.replace(NON_ALPHANUMERIC_PATTERN, "");
}

export const lineSchema = z.string().overwrite(normalizeLine).min(1);

/** A code as people type or paste it: case, spaces and dashes are ignored. */
export const typedCodeSchema = z.string().overwrite(removeSeparators).toUpperCase();

/** A UUID has no case, but services compare ids as text and storage names files by them. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const idempotencyKeySchema = lineSchema.max(100).meta({
  description: "A repeated request with the same key returns the first result and changes nothing.",
});

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  errorCode: ErrorCode = "invalid_request",
): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(errorCode, z.prettifyError(result.error));
  return result.data;
}

/** A form cannot send null, so an empty field counts as absent. */
export function parseFormFields<Output>(
  schema: z.ZodType<Output>,
  fields: Record<string, unknown>,
): Output {
  const filledFields = Object.entries(fields).filter(([, value]) => value !== "");
  return parseInput(schema, Object.fromEntries(filledFields));
}
