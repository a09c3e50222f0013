import { addMinutes } from "date-fns";
import { and, eq, gt, lt, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { signInChallenges } from "../../db/schema/auth.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import type { SignInProof } from "./auth.schemas.ts";
import { composeSignInMail } from "./sign-in-mail.ts";
import { computeKeyedHash, generateRandomToken, signToken, verifyToken } from "./tokens.ts";

export const SIGN_IN_LINK_PATH = "/auth/email/link";
const CHALLENGE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const MAIL_RATE_LIMIT_NAMES = ["signInMailPerEmail", "dailySignInMailPerEmail"] as const;

/** Mails a new code and link. It never reads the users table, so it cannot reveal an account. */
export async function sendSignInMail(dependencies: Dependencies, email: string): Promise<void> {
  const { db, config, mailer, rateLimiter } = dependencies;
  for (const limitName of MAIL_RATE_LIMIT_NAMES) await rateLimiter.consume(limitName, email);

  const expiresAt = addMinutes(new Date(), CHALLENGE_LIFETIME_MINUTES);
  const code = dependencies.generateSignInCode(email);
  const token = await signToken(config.authSecret, "sign-in", generateRandomToken(), expiresAt);
  const link = new URL(`${SIGN_IN_LINK_PATH}?token=${token}`, config.publicUrl);
  try {
    await mailer.sendMail(email, composeSignInMail(code, link.href, CHALLENGE_LIFETIME_MINUTES));
  } catch (cause) {
    for (const limitName of MAIL_RATE_LIMIT_NAMES) await rateLimiter.refund(limitName, email);
    throw new ApiError("mail_unavailable", "the SMTP server did not accept the mail", { cause });
  }

  // Stored after sending, so a refunded mail neither replaces a valid code nor grants new attempts.
  const challenge = {
    email,
    codeHash: computeKeyedHash(config.authSecret, code),
    tokenHash: computeKeyedHash(config.authSecret, token),
    attemptCount: 0,
    expiresAt,
  };
  await db
    .insert(signInChallenges)
    .values(challenge)
    .onConflictDoUpdate({ target: signInChallenges.email, set: challenge });
}

/** Deleting and reading in one statement makes a challenge single-use under parallel requests. */
async function consumeChallenge(db: Database, ...conditions: SQL[]): Promise<string | undefined> {
  const [challenge] = await db
    .delete(signInChallenges)
    .where(and(...conditions, gt(signInChallenges.expiresAt, new Date())))
    .returning();
  return challenge?.email;
}

async function redeemCode(
  { db, config }: Dependencies,
  email: string,
  code: string,
): Promise<string | undefined> {
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const [challenge] = await db
    .update(signInChallenges)
    .set({ attemptCount: sql`${signInChallenges.attemptCount} + 1` })
    .where(
      and(eq(signInChallenges.email, email), lt(signInChallenges.attemptCount, MAX_ATTEMPT_COUNT)),
    )
    .returning();
  if (!challenge) return undefined;
  return consumeChallenge(
    db,
    eq(signInChallenges.email, email),
    eq(signInChallenges.codeHash, computeKeyedHash(config.authSecret, code)),
  );
}

async function redeemToken(
  { db, config }: Dependencies,
  token: string,
): Promise<string | undefined> {
  if (!(await verifyToken(config.authSecret, "sign-in", token))) return undefined;
  return consumeChallenge(
    db,
    eq(signInChallenges.tokenHash, computeKeyedHash(config.authSecret, token)),
  );
}

/** Consumes the mail's code or link token and returns the address that it proves. */
export async function redeemSignInProof(
  dependencies: Dependencies,
  proof: SignInProof,
): Promise<string> {
  const email =
    "token" in proof
      ? await redeemToken(dependencies, proof.token)
      : await redeemCode(dependencies, proof.email, proof.code);
  if (!email) throw new ApiError("code_invalid", "code invalid or expired");
  return email;
}
