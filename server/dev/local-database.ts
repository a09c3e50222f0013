import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/coverlight";

/** Returns `DATABASE_URL` or the local default, with `nameSuffix` appended to the database's name. */
export function getLocalDatabaseUrl(nameSuffix = ""): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += nameSuffix;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement in the `postgres` database of the server that `databaseUrl` names. */
export async function runAdminQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const adminUrl = new URL(databaseUrl);
  adminUrl.pathname = "/postgres";
  const client = new pg.Client(adminUrl.href);
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${adminUrl.host} as ${adminUrl.username}: start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/coverlight`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    "select 1 from pg_database where datname = $1",
    [name],
  );
  if (rowCount === 0)
    await runAdminQuery(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}
