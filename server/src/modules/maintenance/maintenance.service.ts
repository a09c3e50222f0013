import { subDays, subHours } from "date-fns";
import { eq, lt, notExists } from "drizzle-orm";
import { z } from "zod";
import { alerts } from "../../db/schema/alerts.ts";
import { rateLimits, refreshTokens, sessions, signInChallenges } from "../../db/schema/auth.ts";
import { invites } from "../../db/schema/households.ts";
import { uploads } from "../../db/schema/policies.ts";
import type { Dependencies } from "../../dependencies.ts";
import { deleteUnreferencedFiles } from "../documents/documents.service.ts";

/** A younger file without a row can belong to an upload that is still running. */
const ORPHAN_AGE_HOURS = 1;
const ORPHAN_BATCH_SIZE = 1000;
const UPLOAD_RECORD_LIFETIME_DAYS = 30;
const ALERT_LIFETIME_DAYS = 400;

export async function deleteExpiredRows({ db }: Dependencies, now: Date): Promise<void> {
  await db.delete(signInChallenges).where(lt(signInChallenges.expiresAt, now));
  await db.delete(refreshTokens).where(lt(refreshTokens.expiresAt, now));
  await db
    .delete(sessions)
    .where(
      notExists(db.select().from(refreshTokens).where(eq(refreshTokens.sessionId, sessions.id))),
    );
  await db.delete(invites).where(lt(invites.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await db.delete(uploads).where(lt(uploads.createdAt, subDays(now, UPLOAD_RECORD_LIFETIME_DAYS)));
  await db.delete(alerts).where(lt(alerts.createdAt, subDays(now, ALERT_LIFETIME_DAYS)));
}

/** Deletes the files that a crash left between a write to storage and its transaction. */
export async function deleteOrphanedFiles(dependencies: Dependencies, now: Date): Promise<void> {
  const storedNames = await dependencies.storage.listDocumentIds(subHours(now, ORPHAN_AGE_HOURS));
  const documentIds = storedNames.filter((name) => z.uuid().safeParse(name).success);
  for (let offset = 0; offset < documentIds.length; offset += ORPHAN_BATCH_SIZE) {
    await deleteUnreferencedFiles(
      dependencies,
      documentIds.slice(offset, offset + ORPHAN_BATCH_SIZE),
    );
  }
}
