import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/input.ts";
import { insightListSchema, insightSchema, insightStateSchema } from "./insights.schemas.ts";
import { listInsights, setInsightState } from "./insights.service.ts";

export const insightRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/insights",
      operationId: "listInsights",
      summary: "List overlaps, differences, savings and renewal changes",
      response: insightListSchema,
    },
    ({ dependencies: { db }, user }) => listInsights(db, user),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/insights/:id",
      operationId: "updateInsight",
      summary: "Dismiss an insight, mark it as acted on, or reopen it",
      params: idParamsSchema,
      body: z.object({ state: insightStateSchema }),
      response: insightSchema,
    },
    ({ dependencies: { db }, user, params, body }) =>
      setInsightState(db, user.id, params.id, body.state),
  ),
];
