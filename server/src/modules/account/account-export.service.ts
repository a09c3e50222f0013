import { readFile } from "node:fs/promises";
import path from "node:path";
import { Readable } from "node:stream";
import { callbackify } from "node:util";
import { eq } from "drizzle-orm";
import sanitizeFileName from "sanitize-filename";
import { ZipFile } from "yazl";
import { policyChains } from "../../db/schema/policies.ts";
import type { Dependencies } from "../../dependencies.ts";
import { listAlerts } from "../alerts/alerts.service.ts";
import { getHousehold } from "../household/household.service.ts";
import { listInsights } from "../insights/insights.service.ts";
import type { PolicyDocument } from "../policies/policies.schemas.ts";
import { getPolicy } from "../policies/policies.service.ts";
import { listChains } from "../policies/policy-chains.ts";
import { listQuestions } from "../questions/question-history.service.ts";
import { listReminders } from "../reminders/reminders.service.ts";
import type { User } from "../users/users.service.ts";
import { getAccount } from "./account.service.ts";

const EXTENSION_BY_MIME_TYPE = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
};

/** A path that is unique, safe to extract, and has the extension of the file's real type. */
function getArchivePath({ id, fileName, mimeType }: PolicyDocument): string {
  const baseName = sanitizeFileName(path.parse(fileName).name) || "document";
  return `documents/${id}/${baseName}.${EXTENSION_BY_MIME_TYPE[mimeType]}`;
}

/** Streams a ZIP archive of `coverlight.json` and the original files of the user's own policies. */
export async function createAccountExport(
  dependencies: Dependencies,
  user: User,
): Promise<NodeJS.ReadableStream> {
  const { db, storage } = dependencies;
  const chains = await listChains(db, eq(policyChains.ownerId, user.id));
  const policies = [];
  for (const { id, policyNumber } of chains.flatMap((chain) => chain.versions)) {
    policies.push({ ...(await getPolicy(db, user, id)), policyNumber });
  }
  const data = {
    account: await getAccount(db, user.id),
    household: user.household && (await getHousehold(dependencies, user.household)),
    policies,
    questions: (await listQuestions(db, user, { pageSize: Number.MAX_SAFE_INTEGER })).questions,
    insights: (await listInsights(db, user)).insights,
    reminders: await listReminders(db, user),
    alerts: await listAlerts(db, user),
  };

  const archive = new ZipFile();
  // yazl reports an unreadable file on the archive, where the stream's consumer would not see it.
  archive.on("error", (error) => archive.outputStream.emit("error", error));
  archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), "coverlight.json");
  for (const document of policies.flatMap((policy) => policy.documents)) {
    // `addFile` would leave its file open when the client stops the download.
    const readOriginal = callbackify(async () =>
      Readable.from(await readFile(storage.getOriginalPath(document.id))),
    );
    archive.addReadStreamLazy(getArchivePath(document), { compress: false }, readOriginal);
  }
  archive.end();
  return archive.outputStream;
}
