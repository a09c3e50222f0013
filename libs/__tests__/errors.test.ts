import { AxiosError } from "axios";

import {
  getErrorMessage,
  isTransientError,
  isUnexpectedError,
  SessionEndedError,
  UserFacingError,
} from "../errors";

function createResponseError(status: number, data: unknown) {
  return new AxiosError("Request failed", undefined, undefined, undefined, { status, data });
}

function createApiError(status: number, body: object) {
  return createResponseError(status, { message: "message for developers", ...body });
}

const NETWORK_ERROR = new AxiosError("Network Error", AxiosError.ERR_NETWORK);

it.each([
  ["a network error", NETWORK_ERROR, "We can't reach Coverlight."],
  [
    "an API code",
    createApiError(409, { code: "trial_used" }),
    "You've already had the free trial.",
  ],
  ["a plan limit", createApiError(403, { code: "limit_reached", limit: "pdfs" }), "up to 5 PDFs"],
  [
    "a refused file",
    createApiError(422, { code: "file_protected", fileName: "Car.pdf" }),
    "“Car.pdf” needs a password.",
  ],
  [
    "a refused file without a name",
    createApiError(413, { code: "file_too_large" }),
    "One of the files is over 20 MB.",
  ],
  ["a code from a newer server", createApiError(400, { code: "new_code" }), "Something went wrong"],
  [
    "a proxy's error page",
    createResponseError(502, "<h1>Bad Gateway</h1>"),
    "Something went wrong",
  ],
  ["a defect", new TypeError("undefined is not a function"), "Something went wrong"],
  ["a device failure", new UserFacingError("The camera is in use."), "The camera is in use."],
])("words %s for the user", (_kind, error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText);
});

it.each([
  ["a network error", true, NETWORK_ERROR],
  ["a server fault", true, createApiError(503, { code: "service_unavailable" })],
  ["a refusal", false, createApiError(404, { code: "not_found" })],
])("classifies %s as transient: %s", (_kind, expected, error) => {
  expect(isTransientError(error)).toBe(expected);
});

it.each([
  ["a defect", true, new TypeError("undefined is not a function")],
  ["a network error", false, NETWORK_ERROR],
  ["an ended session", false, new SessionEndedError()],
])("classifies %s as unexpected: %s", (_kind, expected, error) => {
  expect(isUnexpectedError(error)).toBe(expected);
});
