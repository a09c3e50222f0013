import { eq, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { getFirstRow, type Database } from "../../db/database.ts";
import { householdMembers, households } from "../../db/schema/households.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { ApiError } from "../../http/api-error.ts";
import type { HouseholdMembership } from "../household/household.schemas.ts";

/** A user with the plan that applies now. */
export interface User extends UserRow {
  household: HouseholdMembership | null;
}

const householdOwners = alias(users, "household_owners");

/** A paid plan ends at `planRenewsAt`, even if no job has verified its receipt again yet. */
function getActivePlan({
  plan,
  planRenewsAt,
}: Pick<UserRow, "plan" | "planRenewsAt">): UserRow["plan"] {
  return planRenewsAt !== null && planRenewsAt > new Date() ? plan : "free";
}

/** Throws `unauthorized` when no user matches, because the session or the account is gone. */
export async function getUser(db: Database, condition: SQL): Promise<User> {
  const [row] = await db
    .select({
      user: users,
      householdId: households.id,
      owner: {
        id: householdOwners.id,
        plan: householdOwners.plan,
        planRenewsAt: householdOwners.planRenewsAt,
      },
    })
    .from(users)
    .leftJoin(householdMembers, eq(householdMembers.userId, users.id))
    .leftJoin(households, eq(households.id, householdMembers.householdId))
    .leftJoin(householdOwners, eq(householdOwners.id, households.ownerId))
    .where(condition);
  if (!row) throw new ApiError("unauthorized", "the session has ended");

  const { user, householdId, owner } = row;
  const household: HouseholdMembership | null =
    householdId && owner
      ? {
          id: householdId,
          role: owner.id === user.id ? "owner" : "member",
          isReadOnly: getActivePlan(owner) === "free",
        }
      : null;
  return { ...user, plan: getActivePlan(user), household };
}

/**
 * Runs `operation` in a transaction that holds the user's row lock. One user's changes therefore run
 * one at a time across all processes, which keeps the limits exact.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  operation: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    // "No key update" still lets other transactions insert rows that refer to this user.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    return operation(transaction, await getUser(transaction, eq(users.id, userId)));
  });
}

/** Returns the id of the account with `email`, which is created on first use. */
export async function upsertUser(db: Database, email: string): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return getFirstRow(rows).id;
}
