import { HttpResponse } from "msw";

import type { ErrorCode, ErrorResponse } from "@/api/generated";

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ErrorResponse> = {},
) {
  return HttpResponse.json({ code, message: "message for developers", ...details }, { status });
}
