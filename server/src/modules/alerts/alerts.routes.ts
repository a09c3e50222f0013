import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { idSchema } from "../../http/input.ts";
import { alertSchema } from "./alerts.schemas.ts";
import { listAlerts, markAlertsRead } from "./alerts.service.ts";

export const alertRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/alerts",
      operationId: "listAlerts",
      summary: "List the caller's alerts, newest first",
      response: z.object({ alerts: z.array(alertSchema) }),
    },
    async ({ dependencies: { db }, user }) => ({ alerts: await listAlerts(db, user) }),
  ),
  defineRoute(
    {
      method: "post",
      path: "/alerts/read",
      operationId: "markAlertsRead",
      summary: "Mark alerts as read",
      body: z.object({ alertIds: z.array(idSchema) }),
    },
    ({ dependencies: { db }, user, body }) => markAlertsRead(db, user.id, body.alertIds),
  ),
];
