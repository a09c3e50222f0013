import type { Route } from "./http/define-route.ts";
import { accountRoutes } from "./modules/account/account.routes.ts";
import { alertRoutes } from "./modules/alerts/alerts.routes.ts";
import { authRoutes } from "./modules/auth/auth.routes.ts";
import { documentRoutes } from "./modules/documents/documents.routes.ts";
import { healthRoutes } from "./modules/health/health.routes.ts";
import { householdRoutes } from "./modules/household/household.routes.ts";
import { insightRoutes } from "./modules/insights/insights.routes.ts";
import { policyRoutes } from "./modules/policies/policies.routes.ts";
import { questionRoutes } from "./modules/questions/questions.routes.ts";
import { reminderRoutes } from "./modules/reminders/reminders.routes.ts";
import { renewalRoutes } from "./modules/renewals/renewals.routes.ts";
import { subscriptionRoutes } from "./modules/subscriptions/subscriptions.routes.ts";
import { uploadRoutes } from "./modules/uploads/uploads.routes.ts";

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...subscriptionRoutes,
  ...uploadRoutes,
  ...policyRoutes,
  ...documentRoutes,
  ...renewalRoutes,
  ...questionRoutes,
  ...insightRoutes,
  ...reminderRoutes,
  ...alertRoutes,
  ...householdRoutes,
];
