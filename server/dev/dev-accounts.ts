import { addYears } from "date-fns";
import { eq } from "drizzle-orm";
import type { Database } from "../src/db/database.ts";
import { users } from "../src/db/schema/users.ts";
import { upsertUser } from "../src/modules/users/users.service.ts";

/** Gives the account of `email` a plan without a receipt, creating it if needed. Returns its id. */
export async function upsertAccountWithPlan(
  db: Database,
  email: string,
  plan: "free" | "premium",
): Promise<string> {
  const userId = await upsertUser(db, email);
  const planRenewsAt = plan === "free" ? null : addYears(new Date(), 1);
  await db.update(users).set({ plan, planRenewsAt }).where(eq(users.id, userId));
  return userId;
}
