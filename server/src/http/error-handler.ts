import type { NextFunction, Request, Response } from "express";
import { z } from "zod";
import { ApiError } from "./api-error.ts";

/** What Express and its body parser throw for a malformed path or body. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error);
  return clientError.success
    ? new ApiError("invalid_request", clientError.data.message)
    : new ApiError("internal_error", "the request failed; X-Request-Id identifies its log entry");
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError("not_found", `no route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  _next: NextFunction,
): void {
  const { status, body } = convertToApiError(error);
  // pino-http adds `err` to the request's log entry.
  if (status >= 500) response.err = error;
  if (response.headersSent) response.destroy();
  else response.status(status).type("json").json(body);
}
