import { pipeline } from "node:stream/promises";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { renewSubscriptionIfDue } from "../subscriptions/subscriptions.service.ts";
import { createAccountExport } from "./account-export.service.ts";
import { accountSchema } from "./account.schemas.ts";
import { deleteAccount, getAccount } from "./account.service.ts";

export const accountRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/account",
      operationId: "getAccount",
      summary: "Get the account, its plan and its usage",
      response: accountSchema,
    },
    async ({ dependencies, user }) => {
      await renewSubscriptionIfDue(dependencies, user);
      return getAccount(dependencies.db, user.id);
    },
  ),
  defineRoute(
    {
      method: "get",
      path: "/account/export",
      operationId: "exportAccount",
      summary: "Download the account's data and original files",
      contentType: "application/zip",
    },
    async ({ dependencies, user, response }) => {
      await dependencies.rateLimiter.consume("exportPerUser", user.id);
      const archive = await createAccountExport(dependencies, user);
      await pipeline(archive, response.attachment("coverlight-export.zip"));
    },
  ),
  defineRoute(
    {
      method: "delete",
      path: "/account",
      operationId: "deleteAccount",
      summary: "Delete the account with all its rows and files",
    },
    ({ dependencies, user }) => deleteAccount(dependencies, user),
  ),
];
