import { and, desc, eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { householdMembers, households, invites } from "../../db/schema/households.ts";
import { policyChains } from "../../db/schema/policies.ts";
import { users } from "../../db/schema/users.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { assertHouseholdAllowed } from "../limits/limits.service.ts";
import { runPolicyChange } from "../policies/run-policy-change.ts";
import { getUser, runWithUserLock, type User } from "../users/users.service.ts";
import type { Household, HouseholdMembership, Invite } from "./household.schemas.ts";
import { insertInvite, matchUsableInvites, serializeInvite } from "./invites.ts";

export async function getHousehold(
  { db, config }: Dependencies,
  membership: HouseholdMembership,
): Promise<Household> {
  const members = await db
    .select({
      userId: users.id,
      email: users.email,
      joinedAt: householdMembers.joinedAt,
      ownerId: households.ownerId,
    })
    .from(householdMembers)
    .innerJoin(users, eq(users.id, householdMembers.userId))
    .innerJoin(households, eq(households.id, householdMembers.householdId))
    .where(eq(households.id, membership.id))
    .orderBy(householdMembers.joinedAt);
  const [invite] = await db
    .select()
    .from(invites)
    .where(and(eq(invites.householdId, membership.id), matchUsableInvites()))
    .orderBy(desc(invites.expiresAt))
    .limit(1);
  return {
    ...membership,
    members: members.map(({ userId, email, joinedAt, ownerId }) => ({
      userId,
      email,
      role: userId === ownerId ? "owner" : "member",
      joinedAt: joinedAt.toISOString(),
    })),
    invite:
      invite && membership.role === "owner" ? serializeInvite(invite, config.publicUrl) : null,
  };
}

/** Creates the owner's household and shares their policies with it. Returns its id. */
async function createHousehold(transaction: Database, ownerId: string): Promise<string> {
  const { id } = getFirstRow(await transaction.insert(households).values({ ownerId }).returning());
  await transaction.insert(householdMembers).values({ householdId: id, userId: ownerId });
  await transaction
    .update(policyChains)
    .set({ householdId: id })
    .where(eq(policyChains.ownerId, ownerId));
  return id;
}

/** The first invite creates the household. */
export function createInvite({ db, config }: Dependencies, userId: string): Promise<Invite> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    if (user.household?.role === "member")
      throw new ApiError("forbidden", "only the household's owner can invite");
    assertHouseholdAllowed(user);
    const householdId = user.household?.id ?? (await createHousehold(transaction, userId));
    return serializeInvite(await insertInvite(transaction, householdId), config.publicUrl);
  });
}

/** An owner whom nobody has joined gives up their household by joining another. */
async function deleteEmptyHousehold(transaction: Database, householdId: string): Promise<void> {
  if (
    (await transaction.$count(householdMembers, eq(householdMembers.householdId, householdId))) > 1
  ) {
    throw new ApiError("already_in_household", "the user must leave their household first");
  }
  await transaction.delete(households).where(eq(households.id, householdId));
}

export function joinHousehold(
  db: Database,
  userId: string,
  code: string,
): Promise<HouseholdMembership> {
  return runPolicyChange(db, userId, async (transaction, user) => {
    const [invite] = await transaction
      .update(invites)
      .set({ usedBy: userId })
      .where(and(eq(invites.code, code), matchUsableInvites()))
      .returning();
    if (!invite) throw new ApiError("invite_invalid", "code is unknown, used or expired");
    if (invite.householdId === user.household?.id) {
      throw new ApiError("already_in_household", "code belongs to the user's own household");
    }
    if (user.household) await deleteEmptyHousehold(transaction, user.household.id);
    await transaction.insert(householdMembers).values({ householdId: invite.householdId, userId });

    const { household } = await getUser(transaction, userId);
    if (!household || household.isReadOnly)
      throw new ApiError("household_read_only", "the household's owner is on the free plan");
    return household;
  });
}

/** The owner can remove anyone, and a member only themselves. When the owner leaves, the household ends. */
export async function removeMember(db: Database, caller: User, memberId: string): Promise<void> {
  const { household } = caller;
  const isThisMember =
    household &&
    and(eq(householdMembers.householdId, household.id), eq(householdMembers.userId, memberId));
  if (!household || !isThisMember || (await db.$count(householdMembers, isThisMember)) === 0) {
    throw new ApiError("not_found", `user ${memberId} is not in the caller's household`);
  }
  if (household.role === "member" && memberId !== caller.id) {
    throw new ApiError("forbidden", "only the household's owner can remove another member");
  }

  await runPolicyChange(db, memberId, async (transaction) => {
    await transaction.delete(householdMembers).where(isThisMember);
    await transaction
      .delete(households)
      .where(and(eq(households.id, household.id), eq(households.ownerId, memberId)));
    await transaction
      .update(policyChains)
      .set({ householdId: null })
      .where(and(eq(policyChains.ownerId, memberId), eq(policyChains.householdId, household.id)));
  });
}
