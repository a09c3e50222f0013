import type { Database } from "../../db/database.ts";
import { requestAnalysis } from "../insights/pending-analyses.ts";
import { runWithUserLock, type User } from "../users/users.service.ts";

/** Runs a change to the policies that a user or their household sees, and has their insights computed again. */
export function runPolicyChange<Result>(
  db: Database,
  userId: string,
  operation: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    // The analysis locks its request before any other row. The same order here prevents a deadlock.
    await requestAnalysis(transaction, user);
    return operation(transaction, user);
  });
}
