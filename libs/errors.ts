import { isAxiosError } from "axios";

import type { ErrorCode, ErrorResponse, PlanLimit } from "@/api/generated";
import { zErrorResponse } from "@/api/generated/zod.gen";

import {
  API_ERROR_MESSAGES,
  LIMIT_MESSAGES,
  NETWORK_ERROR_MESSAGE,
  UNEXPECTED_ERROR_MESSAGE,
} from "./error-messages";

/** An expected failure on the device, whose `message` is written for the user. */
export class UserFacingError extends Error {
  name = "UserFacingError";
}

/** The session that a request belonged to has ended, and the app has returned to Welcome. */
export class SessionEndedError extends Error {
  name = "SessionEndedError";
}

function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? zErrorResponse.safeParse(error.response?.data).data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function getRefusedFileName(error: unknown): string | undefined {
  return getErrorResponse(error)?.fileName;
}

export function getReachedLimit(error: unknown): PlanLimit | undefined {
  return getErrorResponse(error)?.limit;
}

/** Whether the same request may succeed later: no response, a timeout, or a server fault. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

/** Whether `error` is a defect in the app, such as a response that fails validation. */
export function isUnexpectedError(error: unknown): boolean {
  return !(
    isAxiosError(error) ||
    error instanceof UserFacingError ||
    error instanceof SessionEndedError
  );
}

/** Returns the sentence that the user sees. It never holds a code or the server's own message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isAxiosError(error) && !error.response) return NETWORK_ERROR_MESSAGE;

  const response = getErrorResponse(error);
  if (!response) return UNEXPECTED_ERROR_MESSAGE;
  return response.limit
    ? LIMIT_MESSAGES[response.limit]
    : getCodeMessage(response.code, response.fileName);
}

/** Also words a refusal that the app makes before it calls the server. */
export function getCodeMessage(code: ErrorCode, fileName?: string): string {
  const message = API_ERROR_MESSAGES[code];
  if (typeof message === "string") return message;
  return message(fileName ? `“${fileName}”` : "One of the files");
}
