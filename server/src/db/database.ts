import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

/** The connection pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. The pool emits it for idle clients only.
  const logError = (error: Error): void => logger.warn({ err: error }, "database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): NodePgDatabase {
  const db = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle never releases a pooled connection on which `begin` fails, so each PostgreSQL restart
  // could shrink the pool for good. Given a single connection, it leaves the release to its caller.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Returns the row of a statement that always produces one, such as `insert … returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("expected at least 1 row, received 0");
  return row;
}
