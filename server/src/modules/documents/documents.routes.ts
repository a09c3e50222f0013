import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { z } from "zod";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { idParamsSchema } from "../../http/input.ts";
import { policySchema } from "../policies/policies.schemas.ts";
import { getPolicy } from "../policies/policies.service.ts";
import { deleteDocument, getVisibleDocument } from "./documents.service.ts";
import { getPageImage } from "./page-images.service.ts";

export const documentRoutes: Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/documents/:id/pages/:page",
      operationId: "getPageImage",
      summary: "Get the image of one page",
      params: idParamsSchema.extend({ page: z.coerce.number().int().min(1) }),
      query: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
      contentType: "image/jpeg",
    },
    async ({ dependencies, user, params, query, response }) => {
      const image = await getPageImage(dependencies, user, {
        documentId: params.id,
        page: params.page,
        size: query.size,
      });
      response.type("image/jpeg").send(image);
    },
  ),
  defineRoute(
    {
      method: "get",
      path: "/documents/:id/file",
      operationId: "getDocumentFile",
      summary: "Download the original file",
      params: idParamsSchema,
      contentType: "application/octet-stream",
    },
    async ({ dependencies: { db, storage }, user, params, response }) => {
      const { id, fileName, mimeType } = await getVisibleDocument(db, user, params.id);
      await pipeline(
        createReadStream(storage.getOriginalPath(id)),
        response.attachment(fileName).type(mimeType),
      );
    },
  ),
  defineRoute(
    {
      method: "delete",
      path: "/documents/:id",
      operationId: "deleteDocument",
      summary: "Remove a document and read its policy again",
      params: idParamsSchema,
      response: policySchema,
    },
    async ({ dependencies, user, params }) => {
      const policyId = await deleteDocument(dependencies, user.id, params.id);
      return getPolicy(dependencies.db, user, policyId);
    },
  ),
];
