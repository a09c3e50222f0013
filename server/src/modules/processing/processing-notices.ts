import { addMinutes } from "date-fns";
import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { alerts } from "../../db/schema/alerts.ts";
import { policies, type PolicyRow } from "../../db/schema/policies.ts";
import type { Dependencies } from "../../dependencies.ts";
import { enqueueJob } from "../../jobs/job-queue.ts";
import { buildAppLink, renderBrandedPage } from "../../mail/branded-page.ts";
import { raiseAlerts } from "../alerts/alerts.service.ts";
import { isReady, listChains } from "../policies/policy-chains.ts";

const SLOW_PROCESSING_MINUTES = 3;

function describeOutcome(policy: PolicyRow): { title: string; body: string } {
  return isReady(policy)
    ? { title: `${policy.name} is ready to read`, body: "See what it covers and what it doesn't" }
    : { title: "We couldn't read your policy", body: "Open it to see why and try again" };
}

/** Raises the owner's alert, which replaces the one of any earlier reading of the policy. */
export async function notifyOwner(
  transaction: Database,
  ownerId: string,
  policy: PolicyRow,
): Promise<void> {
  await transaction
    .delete(alerts)
    .where(
      and(eq(alerts.policyId, policy.id), inArray(alerts.kind, ["policy_ready", "policy_failed"])),
    );
  await raiseAlerts(transaction, [
    {
      ...describeOutcome(policy),
      userId: ownerId,
      key: `processed:${policy.id}`,
      kind: isReady(policy) ? "policy_ready" : "policy_failed",
      policyId: policy.id,
    },
  ]);
  // The app has promised a notification by now, and the phone may never run its background task.
  if (addMinutes(policy.queuedAt, SLOW_PROCESSING_MINUTES) < new Date()) {
    await enqueueJob(transaction, "send_processing_mail", { policyId: policy.id });
  }
}

export async function sendProcessingMail(
  { db, mailer }: Dependencies,
  policyId: string,
): Promise<void> {
  const [chain] = await listChains(db, eq(policies.id, policyId));
  if (!chain || chain.versions[0].status === "processing") return;

  const { title, body } = describeOutcome(chain.versions[0]);
  const footnote = "We emailed you because reading your documents took longer than usual.";
  await mailer.sendMail(chain.ownerEmail, {
    subject: title,
    text: `${title}. ${body} in Coverlight.\n\n${footnote}`,
    html: renderBrandedPage({
      title,
      message: `${body}.`,
      action: { label: "Open Coverlight", url: buildAppLink(`policies/${policyId}`) },
      footnote,
    }),
  });
}
