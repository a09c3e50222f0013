import { z } from "zod";
import { users } from "../../db/schema/users.ts";
import { ApiError } from "../../http/api-error.ts";
import { definePublicRoute, type Route } from "../../http/define-route.ts";

const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });

export const healthRoutes: Route[] = [
  definePublicRoute(
    {
      method: "get",
      path: "/health",
      operationId: "getHealth",
      summary: "Report that the process is running",
      response: healthSchema,
    },
    () => ({ status: "ok" as const }),
  ),
  definePublicRoute(
    {
      method: "get",
      path: "/ready",
      operationId: "getReadiness",
      summary: "Report that the database and the storage are usable",
      response: healthSchema,
    },
    async ({ dependencies: { db, storage } }) => {
      try {
        await db.select().from(users).limit(0);
        await storage.assertWritable();
      } catch (cause) {
        throw new ApiError("service_unavailable", "the database or the storage is unusable", {
          cause,
        });
      }
      return { status: "ok" as const };
    },
  ),
];
