import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/input.ts";
import { policyOverviewSchema, policySchema, policyUpdateSchema } from "./policies.schemas.ts";
import { getPolicy, listPolicies, retryPolicy } from "./policies.service.ts";
import { deletePolicy } from "./policy-deletion.service.ts";
import { updatePolicy } from "./policy-update.service.ts";

export const policyRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/policies",
      operationId: "listPolicies",
      summary: "List the newest version of each own or shared policy",
      response: z.object({ policies: z.array(policyOverviewSchema) }),
    },
    async ({ dependencies: { db }, user }) => ({ policies: await listPolicies(db, user) }),
  ),
  defineRoute(
    {
      method: "get",
      path: "/policies/:id",
      operationId: "getPolicy",
      summary: "Get a policy with its documents and coverage",
      params: idParamsSchema,
      response: policySchema,
    },
    ({ dependencies: { db }, user, params }) => getPolicy(db, user, params.id),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/policies/:id",
      operationId: "updatePolicy",
      summary: "Correct, rename, share or link a policy",
      params: idParamsSchema,
      body: policyUpdateSchema,
      response: policySchema,
    },
    async ({ dependencies: { db }, user, params, body }) => {
      await updatePolicy(db, user.id, params.id, body);
      return getPolicy(db, user, params.id);
    },
  ),
  defineRoute(
    {
      method: "post",
      path: "/policies/:id/retry",
      operationId: "retryPolicy",
      summary: "Read a failed policy again",
      params: idParamsSchema,
      body: z.object({ skipUnreadablePages: z.boolean().default(false) }),
      response: policySchema,
    },
    async ({ dependencies: { db }, user, params, body }) => {
      await retryPolicy(db, user.id, params.id, body.skipUnreadablePages);
      return getPolicy(db, user, params.id);
    },
  ),
  defineRoute(
    {
      method: "delete",
      path: "/policies/:id",
      operationId: "deletePolicy",
      summary: "Delete one version of a policy, or all its versions",
      params: idParamsSchema,
      query: z.object({ versions: z.enum(["one", "all"]).default("one") }),
    },
    ({ dependencies, user, params, query }) =>
      deletePolicy(dependencies, user.id, params.id, query.versions),
  ),
];
