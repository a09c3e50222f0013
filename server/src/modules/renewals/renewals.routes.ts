import { defineRoute, type Route } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/input.ts";
import { renewalChangesSchema } from "./renewals.schemas.ts";
import { getRenewalChanges } from "./renewals.service.ts";

export const renewalRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/policies/:id/changes",
      operationId: "getRenewalChanges",
      summary: "List what changed since the previous version",
      params: idParamsSchema,
      response: renewalChangesSchema,
    },
    ({ dependencies: { db }, user, params }) => getRenewalChanges(db, user, params.id),
  ),
];
