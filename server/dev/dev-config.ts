import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { loadConfig, type Config } from "../src/config.ts";
import { getDatabaseName, getLocalDatabaseUrl } from "./local-database.ts";

const STORAGE_ROOT = path.join(import.meta.dirname, "..", ".storage");
const SECRET_BYTE_COUNT = 32;

/** Links in mail must open on a phone, which cannot reach `localhost`. */
function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ??
    "localhost"
  );
}

/** The secret is kept in a file, so that sessions survive a restart. */
function loadOrCreateSecret(): string {
  const secretPath = path.join(STORAGE_ROOT, "auth-secret");
  if (!existsSync(secretPath)) {
    mkdirSync(STORAGE_ROOT, { recursive: true });
    writeFileSync(secretPath, randomBytes(SECRET_BYTE_COUNT).toString("base64"), { mode: 0o600 });
  }
  return readFileSync(secretPath, "utf8");
}

/** The production configuration with a local default for every variable. Mail always goes to the catcher. */
export function loadDevConfig(smtpUrl: string): Config {
  const databaseUrl = getLocalDatabaseUrl();
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    // Each database has its own directory, since the orphan sweep deletes files that have no row.
    STORAGE_DIRECTORY: path.join(STORAGE_ROOT, getDatabaseName(databaseUrl)),
    AUTH_SECRET: loadOrCreateSecret(),
    MAIL_FROM: "hello@coverlight.example",
    LOG_LEVEL: "warn",
    ...process.env,
    SMTP_URL: smtpUrl,
    // Production requires HTTPS. The local address replaces this value below.
    PUBLIC_URL: "https://coverlight.example",
  });
  return {
    ...config,
    publicUrl: process.env.PUBLIC_URL ?? `http://${getLocalNetworkAddress()}:${config.port}`,
  };
}
