import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { accountSchema } from "../account/account.schemas.ts";
import { getAccount } from "../account/account.service.ts";
import { applyReceipt } from "./subscriptions.service.ts";

export const subscriptionRoutes: Route[] = [
  defineRoute(
    {
      method: "post",
      path: "/subscription/receipts",
      operationId: "submitReceipt",
      summary: "Verify a store receipt and apply its plan",
      body: z.object({ receipt: z.string() }),
      response: accountSchema,
    },
    async ({ dependencies, user, body }) => {
      await applyReceipt(dependencies, user.id, body.receipt);
      return getAccount(dependencies.db, user.id);
    },
  ),
];
