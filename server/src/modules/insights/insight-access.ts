import { and, eq, or, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { insights } from "../../db/schema/insights.ts";
import { matchVisiblePolicyIds } from "../policies/policy-access.ts";
import type { User } from "../users/users.service.ts";

/** The user's current and acted insights whose policies they can all still see. */
export function matchVisibleInsights(db: Database, user: User): SQL | undefined {
  return and(
    eq(insights.userId, user.id),
    or(eq(insights.isCurrent, true), eq(insights.state, "acted")),
    matchVisiblePolicyIds(db, user, insights.policyIds),
  );
}
