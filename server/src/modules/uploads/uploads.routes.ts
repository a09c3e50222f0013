import type { Request, Response } from "express";
import type { Dependencies } from "../../dependencies.ts";
import { defineRoute, type Route } from "../../http/define-route.ts";
import { idParamsSchema, parseFormFields } from "../../http/input.ts";
import { deleteUnreferencedFiles } from "../documents/documents.service.ts";
import { policySchema, type Policy } from "../policies/policies.schemas.ts";
import { getPolicy } from "../policies/policies.service.ts";
import type { User } from "../users/users.service.ts";
import { inspectFiles } from "./inspect-files.ts";
import { receiveFiles } from "./receive-files.ts";
import { documentFieldsSchema, filesShape, policyFieldsSchema } from "./uploads.schemas.ts";
import { acceptUpload, type UploadFields } from "./uploads.service.ts";

interface UploadContext {
  dependencies: Dependencies;
  user: User;
  request: Request;
  response: Response;
}

async function handleUpload(
  { dependencies, user, request, response }: UploadContext,
  parseFields: (body: Record<string, unknown>) => UploadFields,
): Promise<Policy> {
  await dependencies.rateLimiter.consume("uploadAttemptPerUser", user.id);
  const files = await receiveFiles(dependencies.storage, request, response);
  try {
    const fields = parseFields(request.body);
    const policyId = await acceptUpload(
      dependencies,
      user.id,
      await inspectFiles(dependencies.parser, files),
      fields,
    );
    return await getPolicy(dependencies.db, user, policyId);
  } finally {
    // A refused or repeated upload gave its files no rows.
    await deleteUnreferencedFiles(
      dependencies,
      files.map((file) => file.filename),
    );
  }
}

export const uploadRoutes: Route[] = [
  defineRoute(
    {
      method: "post",
      path: "/policies",
      operationId: "createPolicy",
      summary: "Upload the files of a new policy or a renewal",
      form: policyFieldsSchema.extend(filesShape),
      response: policySchema,
    },
    (context) => handleUpload(context, (body) => parseFormFields(policyFieldsSchema, body)),
  ),
  defineRoute(
    {
      method: "post",
      path: "/policies/:id/documents",
      operationId: "addDocuments",
      summary: "Add files to a policy and read it again",
      params: idParamsSchema,
      form: documentFieldsSchema.extend(filesShape),
      response: policySchema,
    },
    (context) =>
      handleUpload(context, (body) => ({
        ...parseFormFields(documentFieldsSchema, body),
        policyId: context.params.id,
      })),
  ),
];
