import { randomBytes } from "node:crypto";
import { expect, it } from "vitest";
import { loadConfig } from "./config.ts";

const environment = {
  PUBLIC_URL: "https://api.coverlight.example",
  DATABASE_URL: "postgres://coverlight@localhost/coverlight",
  STORAGE_DIRECTORY: "/srv/coverlight",
  AUTH_SECRET: randomBytes(32).toString("base64"),
  SMTP_URL: "smtps://smtp.coverlight.example",
  MAIL_FROM: "hello@coverlight.example",
};

it.each(Object.keys(environment))("refuses to start without %s", (name) => {
  expect(() => loadConfig({ ...environment, [name]: undefined })).toThrow(name);
});

it.each([
  ["AUTH_SECRET", "short"],
  ["AUTH_SECRET", "changeme".repeat(5)],
  ["PUBLIC_URL", "http://api.coverlight.example"],
  ["STORAGE_DIRECTORY", "storage"],
])("refuses %s=%s", (name, value) => {
  expect(() => loadConfig({ ...environment, [name]: value })).toThrow(name);
});

it("trusts no proxy by default", () => {
  expect(loadConfig(environment).trustedProxyCount).toBe(0);
});

it("splits GOOGLE_CLIENT_IDS at commas", () => {
  expect(loadConfig({ ...environment, GOOGLE_CLIENT_IDS: "ios, android" }).googleClientIds).toEqual(
    ["ios", "android"],
  );
});
