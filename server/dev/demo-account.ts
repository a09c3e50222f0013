import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { subDays } from "date-fns";
import { eq } from "drizzle-orm";
import { users } from "../src/db/schema/users.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { createInvite, joinHousehold } from "../src/modules/household/household.service.ts";
import { inspectFiles, type StoredFile } from "../src/modules/uploads/inspect-files.ts";
import { acceptUpload } from "../src/modules/uploads/uploads.service.ts";
import { upsertAccountWithPlan } from "./dev-accounts.ts";
import { renderSampleDocument, type SampleName } from "./samples/sample-documents.ts";
import { TEST_LOGIN } from "./test-login.ts";

/** The travel policy is backdated by this much, so that its renewal is already in force. */
const TRAVEL_POLICY_AGE_DAYS = 120;

interface SampleUpload {
  names: SampleName[];
  issuedOn?: Date;
  previousVersionId?: string;
}

async function uploadSamples(
  dependencies: Dependencies,
  userId: string,
  { names, issuedOn = new Date(), previousVersionId }: SampleUpload,
): Promise<string> {
  const files: StoredFile[] = [];
  for (const name of names) {
    const bytes = await renderSampleDocument(name, issuedOn);
    const filename = randomUUID();
    const path = dependencies.storage.getOriginalPath(filename);
    await writeFile(path, bytes);
    files.push({ filename, path, originalname: `${name}.pdf`, size: bytes.length });
  }
  return acceptUpload(dependencies, userId, await inspectFiles(dependencies.parser, files), {
    locale: "en-GB",
    previousVersionId,
  });
}

/** Creates the test login's household once. Its documents go through the real upload and processing. */
export async function seedDemoAccount(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  if (await db.$count(users, eq(users.email, TEST_LOGIN.ownerEmail))) return;

  const ownerId = await upsertAccountWithPlan(db, TEST_LOGIN.ownerEmail, "premium");
  const memberId = await upsertAccountWithPlan(db, TEST_LOGIN.memberEmail, "free");
  await joinHousehold(db, memberId, (await createInvite(dependencies, ownerId)).code);

  const issuedOn = subDays(new Date(), TRAVEL_POLICY_AGE_DAYS);
  await uploadSamples(dependencies, ownerId, { names: ["pet"] });
  await uploadSamples(dependencies, ownerId, { names: ["phone"] });
  const previousVersionId = await uploadSamples(dependencies, ownerId, {
    names: ["travel"],
    issuedOn,
  });
  await uploadSamples(dependencies, ownerId, {
    names: ["travel-renewal"],
    issuedOn,
    previousVersionId,
  });
  await uploadSamples(dependencies, ownerId, { names: ["contents"] });
  await uploadSamples(dependencies, ownerId, { names: ["car-schedule", "car-booklet"] });
}
