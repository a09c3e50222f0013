import { randomBytes } from "node:crypto";
import express, { type NextFunction, type Request, type Response, type Router } from "express";
import { z } from "zod";
import type { Dependencies } from "../src/dependencies.ts";
import { ApiError } from "../src/http/api-error.ts";
import { handleError } from "../src/http/error-handler.ts";
import { parseInput } from "../src/http/input.ts";
import { emailSchema } from "../src/modules/auth/auth.schemas.ts";
import { startSession } from "../src/modules/auth/sessions.service.ts";
import { upsertAccountWithPlan } from "./dev-accounts.ts";
import type { MailCatcher } from "./mail-catcher.ts";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];

const accountRequestSchema = z.object({
  plan: z.enum(["free", "premium"]).default("free"),
  email: emailSchema.default(() => `user-${randomBytes(4).toString("hex")}@coverlight.example`),
});

/** The dev server listens on the local network for phones, and these routes sign anyone in. */
function requireLoopbackCaller(request: Request, _response: Response, next: NextFunction): void {
  next(LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? "") ? undefined : "router");
}

export function createDevRouter(dependencies: Dependencies, mailCatcher: MailCatcher): Router {
  const router = express.Router();
  router.use(requireLoopbackCaller, express.json());

  router.post("/accounts", async (request, response) => {
    const { plan, email } = parseInput(accountRequestSchema, request.body ?? {});
    await upsertAccountWithPlan(dependencies.db, email, plan);
    response.json({ email, ...(await startSession(dependencies, email)) });
  });

  router.get("/mail", (request, response) => {
    const mail = mailCatcher.findNewestMail(parseInput(emailSchema, request.query.to));
    if (!mail) throw new ApiError("not_found", "no mail was sent to this address");
    response.json(mail);
  });

  router.use(handleError);
  return router;
}
