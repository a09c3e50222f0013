import * as Sentry from "@sentry/react-native";
import { http, HttpResponse } from "msw";

import { fakeApi } from "@/test/fake-api/fake-api";

import { reportError, startCrashReports } from "../crash-reports";

const PRIVATE_VALUES = {
  "document text": "Section 4: we insure the contents of 12 Larch Close",
  quote: "We will pay up to £1,500 for baggage",
  question: "Is my diabetes covered?",
  token: "eyJhbGciOiJIUzI1NiJ9.c2FtcGxl.c2lnbmF0dXJl",
  "e-mail address": "sam@example.com",
};

/** Reports `error`, and returns the request bodies that Sentry's transport sent for it. */
async function sendReport(error: Error) {
  const envelopes = [];
  fakeApi.use(
    http.post("https://sentry.coverlight.test/*", async ({ request }) => {
      envelopes.push(await request.text());
      return HttpResponse.json({});
    }),
  );
  reportError(error);
  await Sentry.flush();
  return envelopes.join("\n");
}

describe("without a DSN", () => {
  it("does not start Sentry", () => {
    startCrashReports(undefined);

    expect(Sentry.getClient()).toBeUndefined();
  });
});

describe("with a DSN", () => {
  beforeAll(() => startCrashReports("https://key@sentry.coverlight.test/1"));
  afterAll(() => Sentry.close());

  it("sends the error's type and stack trace", async () => {
    const report = await sendReport(new RangeError("index 3 is out of range"));

    expect(report).toContain('"type":"RangeError","stacktrace":{"frames":[{"filename":');
  });

  it.each(Object.entries(PRIVATE_VALUES))("sends no %s", async (_kind, value) => {
    Sentry.addBreadcrumb({ message: value, data: { url: value } });
    Sentry.setUser({ email: value });
    Sentry.setExtra("body", value);
    Sentry.setTag("label", value);
    Sentry.setContext("request", { value });

    const report = await sendReport(new TypeError(value, { cause: new Error(value) }));

    expect(report).toContain('"type":"TypeError"');
    expect(report).not.toContain(value);
  });
});
