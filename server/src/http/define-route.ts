import type { Request, RequestHandler, Response } from "express";
import { z } from "zod";
import type { Dependencies } from "../dependencies.ts";
import { authenticateUser } from "../modules/auth/sessions.service.ts";
import type { User } from "../modules/users/users.service.ts";
import { parseInput } from "./input.ts";

/** The part of a route that the OpenAPI document describes. */
export interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: "get" | "post" | "patch" | "delete";
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** The fields of a multipart body, which the handler streams and validates itself. */
  form?: z.ZodType;
  /** The JSON response. A route with neither `response` nor `contentType` answers 204. */
  response?: z.ZodType<Result>;
  /** The type of a response that the handler writes itself. */
  contentType?: string;
}

export interface Route {
  contract: RouteContract;
  isPublic: boolean;
  createHandler: (dependencies: Dependencies) => RequestHandler;
}

interface RouteContext<Params, Query, Body> {
  dependencies: Dependencies;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type RouteHandler<Context, Result> = (
  context: Context,
) => Promise<NoInfer<Result>> | NoInfer<Result>;

function parseRequest<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
): { params: Params; query: Query; body: Body } {
  return {
    // A malformed id names nothing, so it gets the same reply as an unknown one.
    params: parseInput(contract.params ?? z.custom<Params>(), request.params, "not_found"),
    query: parseInput(contract.query ?? z.custom<Query>(), request.query),
    body: parseInput(contract.body ?? z.custom<Body>(), request.body ?? {}),
  };
}

function sendResult(contract: RouteContract, response: Response, result: unknown): void {
  if (contract.response) response.json(result);
  else if (!contract.contentType) response.sendStatus(204);
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  contract: RouteContract<Params, Query, Body, Result>,
  handleRequest: RouteHandler<RouteContext<Params, Query, Body>, Result>,
): Route {
  return {
    contract,
    isPublic: true,
    createHandler: (dependencies) => async (request, response) => {
      const input = parseRequest(contract, request);
      const result = await handleRequest({ dependencies, request, response, ...input });
      sendResult(contract, response, result);
    },
  };
}

/** Defines a route that requires a valid access token. */
export function defineRoute<Params, Query, Body, Result = void>(
  contract: RouteContract<Params, Query, Body, Result>,
  handleRequest: RouteHandler<RouteContext<Params, Query, Body> & { user: User }, Result>,
): Route {
  return {
    contract,
    isPublic: false,
    createHandler: (dependencies) => async (request, response) => {
      const user = await authenticateUser(dependencies, request.get("Authorization"));
      const input = parseRequest(contract, request);
      const result = await handleRequest({ dependencies, request, response, user, ...input });
      sendResult(contract, response, result);
    },
  };
}
