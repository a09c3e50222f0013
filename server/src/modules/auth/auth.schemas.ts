import { z } from "zod";
import { typedCodeSchema } from "../../http/input.ts";

const MAX_EMAIL_LENGTH = 254;
/** Keyboards add a space after a full stop, and contact lists copy direction marks with an address. */
const WHITESPACE_OR_INVISIBLE_PATTERN = /[\s\p{Cf}]/gu;

export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(WHITESPACE_OR_INVISIBLE_PATTERN, ""))
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const signInProofSchema = z.union([
  z.object({ email: emailSchema, code: typedCodeSchema }),
  z.object({ token: z.string() }),
]);
export type SignInProof = z.infer<typeof signInProofSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

export const sessionTokensSchema = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "SessionTokens" });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
