import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

/** With E2E_USE_DEV_SERVERS=1 the tests use a running `npm run dev`, and start nothing. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === "1";

export const API_PORT = USES_DEV_SERVERS ? "4000" : "4100";
export const PREVIEW_PORT = USES_DEV_SERVERS ? "8081" : "8181";
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The tests' own database, on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432");
  url.pathname = "/coverlight_e2e";
  return url.href;
}
