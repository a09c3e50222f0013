import { z } from "zod";

// The server enforces the same limits. The app checks them first, to save a wasted upload.
export const MAX_PHOTO_COUNT = 20;
export const MAX_PDF_COUNT = 10;
export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

const uploadTargetSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["newPolicy", "renewal"]),
    /** Undefined for a new policy, and for a renewal until the user has chosen the policy. */
    previousVersionId: z.string().optional(),
    replacePolicyId: z.string().optional(),
  }),
  z.object({
    kind: z.literal("documents"),
    policyId: z.string(),
    replaceDocumentId: z.string().optional(),
  }),
]);

const storedFileSchema = z.object({
  /** The file's name in the `DraftFileStore`. */
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

export const storedDraftSchema = z.object({
  target: uploadTargetSchema,
  files: z.array(storedFileSchema),
  idempotencyKey: z.string(),
});

export type UploadTarget = z.infer<typeof uploadTargetSchema>;
export type DocumentsTarget = Extract<UploadTarget, { kind: "documents" }>;
export type PolicyTarget = Exclude<UploadTarget, DocumentsTarget>;

export type DraftFile = z.infer<typeof storedFileSchema> & {
  /** Valid until the app restarts. */
  uri: string;
};

export interface Draft {
  target: UploadTarget;
  files: DraftFile[];
  /** Changes with every edit, so the server treats only an unchanged draft as a repeated upload. */
  idempotencyKey: string;
}
