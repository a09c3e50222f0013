import type { Database } from "./database.ts";

type PlaceholderValues = Record<string, unknown>;

interface PreparedStatement<Row> {
  execute(values: PlaceholderValues): Promise<Row[]>;
}

/** A Drizzle query, which can be awaited as it is or prepared. */
export interface SelectQuery<Row> extends PromiseLike<Row[]> {
  prepare(name: string): PreparedStatement<Row>;
}

/**
 * Defines a query with `sql.placeholder` values for the busiest routes, where building and planning
 * the SQL would cost more than running it. `name` must be unique.
 */
export function definePreparedQuery<Row>(
  name: string,
  buildQuery: (db: Database) => SelectQuery<Row>,
): (db: Database, values: PlaceholderValues) => Promise<Row[]> {
  const statements = new WeakMap<Database, PreparedStatement<Row>>();
  return (db, values) => {
    const statement = statements.get(db) ?? buildQuery(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}
