import { subHours } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { uploads } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import { MAX_DAILY_UPLOAD_COUNT } from "./upload-limits.ts";

const DAILY_LIMIT_WINDOW_HOURS = 24;

/** Returns the id of the policy that an earlier upload with the same key created or changed. */
export async function findUploadedPolicyId(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<string | undefined> {
  const rows = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.userId, userId), eq(uploads.idempotencyKey, idempotencyKey)));
  return rows.find((upload) => upload.policyId !== null)?.policyId ?? undefined;
}

/** Records an upload, and throws `too_many_uploads` when it exceeds the daily limit. */
export async function recordUpload(
  transaction: Database,
  upload: typeof uploads.$inferInsert,
): Promise<void> {
  const windowStart = subHours(new Date(), DAILY_LIMIT_WINDOW_HOURS);
  const recentCount = await transaction.$count(
    uploads,
    and(eq(uploads.userId, upload.userId), gt(uploads.createdAt, windowStart)),
  );
  if (recentCount >= MAX_DAILY_UPLOAD_COUNT) {
    throw new ApiError(
      "too_many_uploads",
      `an account can upload ${MAX_DAILY_UPLOAD_COUNT} times a day`,
    );
  }
  await transaction.insert(uploads).values(upload);
}
