import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { reminderInputSchema, reminderSchema } from "./reminders.schemas.ts";
import { listReminders, saveReminder } from "./reminders.service.ts";

export const reminderRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/reminders",
      operationId: "listReminders",
      summary: "List the caller's renewal reminders",
      response: z.object({ reminders: z.array(reminderSchema) }),
    },
    async ({ dependencies: { db }, user }) => ({ reminders: await listReminders(db, user) }),
  ),
  defineRoute(
    {
      method: "post",
      path: "/reminders",
      operationId: "saveReminder",
      summary: "Create or change the caller's reminder for a policy",
      body: reminderInputSchema,
      response: reminderSchema,
    },
    ({ dependencies: { db }, user, body }) => saveReminder(db, user.id, body),
  ),
];
