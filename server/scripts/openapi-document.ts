import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import { errorResponseSchema } from "../src/http/api-error.ts";
import type { Route, RouteContract } from "../src/http/define-route.ts";

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

function describeRequestBody({
  body,
  form,
}: RouteContract): ZodOpenApiRequestBodyObject | undefined {
  if (form) return { required: true, content: { "multipart/form-data": { schema: form } } };
  if (body) return { required: true, content: { "application/json": { schema: body } } };
  return undefined;
}

function describeSuccess({ response, contentType }: RouteContract): ZodOpenApiResponsesObject {
  if (response)
    return {
      200: { description: "Success", content: { "application/json": { schema: response } } },
    };
  if (contentType) {
    return {
      200: {
        description: "Success",
        content: { [contentType]: { schema: { type: "string", format: "binary" } } },
      },
    };
  }
  return { 204: { description: "Success" } };
}

function describeOperation({ contract, isPublic }: Route): ZodOpenApiOperationObject {
  return {
    operationId: contract.operationId,
    summary: contract.summary,
    security: isPublic ? [] : [{ accessToken: [] }],
    requestParams: { path: contract.params ?? z.object({}), query: contract.query ?? z.object({}) },
    requestBody: describeRequestBody(contract),
    responses: {
      ...describeSuccess(contract),
      default: {
        description: "Error",
        content: { "application/json": { schema: errorResponseSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.contract.path.replace(PATH_PARAMETER_PATTERN, "{$1}");
    paths[path] = { ...paths[path], [route.contract.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Coverlight API", version: "1.0.0" },
    components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
