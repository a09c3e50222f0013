import { z } from "zod";
import { definePublicRoute, defineRoute, type Route } from "../../http/define-route.ts";
import { idParamsSchema, typedCodeSchema } from "../../http/input.ts";
import { householdSchema, inviteSchema } from "./household.schemas.ts";
import { createInvite, getHousehold, joinHousehold, removeMember } from "./household.service.ts";
import { INVITE_LINK_PATH, renderInvitePage } from "./invites.ts";

const inviteCodeSchema = z.object({ code: typedCodeSchema });

export const householdRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/household",
      operationId: "getHousehold",
      summary: "Get the caller's household",
      response: z.object({ household: householdSchema.nullable() }),
    },
    async ({ dependencies, user }) => ({
      household: user.household && (await getHousehold(dependencies, user.household)),
    }),
  ),
  defineRoute(
    {
      method: "post",
      path: "/household/invites",
      operationId: "createInvite",
      summary: "Create a single-use invite, and the household if needed",
      response: inviteSchema,
    },
    async ({ dependencies, user }) => {
      await dependencies.rateLimiter.consume("invitePerUser", user.id);
      return createInvite(dependencies, user.id);
    },
  ),
  definePublicRoute(
    {
      method: "get",
      path: INVITE_LINK_PATH,
      operationId: "getInvitePage",
      summary: "Show the page that opens the app's join screen",
      query: inviteCodeSchema,
      contentType: "text/html",
    },
    ({ response, query }) => {
      response.send(renderInvitePage(query.code));
    },
  ),
  defineRoute(
    {
      method: "post",
      path: "/household/join",
      operationId: "joinHousehold",
      summary: "Join a household with an invite code",
      body: inviteCodeSchema,
      response: householdSchema,
    },
    async ({ dependencies, user, request, body }) => {
      await dependencies.rateLimiter.consume("joinAttemptPerUser", user.id);
      await dependencies.rateLimiter.consume("joinAttemptPerIp", request.ip);
      return getHousehold(dependencies, await joinHousehold(dependencies.db, user.id, body.code));
    },
  ),
  defineRoute(
    {
      method: "delete",
      path: "/household/members/:id",
      operationId: "removeHouseholdMember",
      summary:
        "Remove a member, or leave with the caller's own id. An owner who leaves ends the household",
      params: idParamsSchema,
    },
    ({ dependencies: { db }, user, params }) => removeMember(db, user, params.id),
  ),
];
