import { addDays, addMinutes, addSeconds } from "date-fns";
import { and, eq, gt, inArray, isNull } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { refreshTokens, sessions } from "../../db/schema/auth.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { getSessionUser, upsertUser, type User } from "../users/users.service.ts";
import type { SessionTokens } from "./auth.schemas.ts";
import { computeKeyedHash, generateRandomToken, signToken, verifyToken } from "./tokens.ts";

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const REFRESH_TOKEN_LIFETIME_DAYS = 180;
/** A phone that lost the response can repeat a refresh for this long. */
const ROTATION_GRACE_SECONDS = 60;
const BEARER_PREFIX = "Bearer ";

async function issueTokens(
  db: Database,
  secret: string,
  session: typeof sessions.$inferSelect,
): Promise<SessionTokens> {
  const now = new Date();
  const refreshToken = generateRandomToken();
  await db.insert(refreshTokens).values({
    tokenHash: computeKeyedHash(secret, refreshToken),
    sessionId: session.id,
    expiresAt: addDays(now, REFRESH_TOKEN_LIFETIME_DAYS),
  });
  const accessToken = await signToken(
    secret,
    "access",
    session.id,
    addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES),
  );
  return { userId: session.userId, accessToken, refreshToken };
}

/** Signs in the account of a verified `email`. */
export function startSession({ db, config }: Dependencies, email: string): Promise<SessionTokens> {
  return db.transaction(async (transaction) => {
    const userId = await upsertUser(transaction, email);
    const session = getFirstRow(await transaction.insert(sessions).values({ userId }).returning());
    return issueTokens(transaction, config.authSecret, session);
  });
}

export async function refreshSession(
  { db, config }: Dependencies,
  refreshToken: string,
): Promise<SessionTokens> {
  const now = new Date();
  const isThisToken = eq(
    refreshTokens.tokenHash,
    computeKeyedHash(config.authSecret, refreshToken),
  );
  const [row] = await db
    .select()
    .from(refreshTokens)
    .where(and(isThisToken, gt(refreshTokens.expiresAt, now)));
  if (!row) throw new ApiError("unauthorized", "refreshToken is unknown or expired");

  if (row.rotatedAt && addSeconds(row.rotatedAt, ROTATION_GRACE_SECONDS) < now) {
    await db.delete(sessions).where(eq(sessions.id, row.sessionId));
    throw new ApiError("unauthorized", "refreshToken was reused, so its session is revoked");
  }
  return db.transaction(async (transaction) => {
    // Sign-out locks the session before its tokens. The same order here prevents a deadlock.
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.id, row.sessionId))
      .for("key share");
    if (!session) throw new ApiError("unauthorized", "the session has ended");
    await transaction
      .update(refreshTokens)
      .set({ rotatedAt: now })
      .where(and(isThisToken, isNull(refreshTokens.rotatedAt)));
    return issueTokens(transaction, config.authSecret, session);
  });
}

export async function revokeSession(
  { db, config }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, computeKeyedHash(config.authSecret, refreshToken)));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

/** Finds the user through the token's session, so that revoking a session takes effect at once. */
export async function authenticateUser(
  { db, config }: Dependencies,
  authorizationHeader = "",
): Promise<User> {
  const sessionId = authorizationHeader.startsWith(BEARER_PREFIX)
    ? await verifyToken(
        config.authSecret,
        "access",
        authorizationHeader.slice(BEARER_PREFIX.length),
      )
    : null;
  if (!sessionId)
    throw new ApiError("unauthorized", "the access token is missing, invalid or expired");

  return getSessionUser(db, sessionId);
}
