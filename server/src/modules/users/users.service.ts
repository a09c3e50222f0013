import { eq, inArray, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { getFirstRow, type Database } from "../../db/database.ts";
import { definePreparedQuery, type SelectQuery } from "../../db/prepared-query.ts";
import { sessions } from "../../db/schema/auth.ts";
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

interface UserWithHouseholdRow {
  user: UserRow;
  householdId: string | null;
  owner: Pick<UserRow, "id" | "plan" | "planRenewsAt"> | null;
}

function selectUsers(db: Database, condition: SQL): SelectQuery<UserWithHouseholdRow> {
  return db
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
}

const queryUserBySession = definePreparedQuery("user_by_session", (db) => {
  const userIds = db
    .select({ id: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder("sessionId")));
  return selectUsers(db, inArray(users.id, userIds));
});

/** Throws `unauthorized` without a row, because the session or the account is gone. */
function convertToUser([row]: UserWithHouseholdRow[]): User {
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

export async function getUser(db: Database, userId: string): Promise<User> {
  return convertToUser(await selectUsers(db, eq(users.id, userId)));
}

export async function getSessionUser(db: Database, sessionId: string): Promise<User> {
  return convertToUser(await queryUserBySession(db, { sessionId }));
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
    return operation(transaction, await getUser(transaction, userId));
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
