import { errors, jwtVerify } from "jose";
import { z } from "zod";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { parseInput } from "../../http/input.ts";
import { emailSchema } from "./auth.schemas.ts";

const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

/** The errors that the token causes. Any other means that Google's keys could not be fetched. */
const TOKEN_ERROR_TYPES = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
];

const verifiedClaimsSchema = z.object({ email: emailSchema, email_verified: z.literal(true) });

/** Returns the verified address in a Google ID token. */
export async function verifyGoogleIdToken(
  { config, getGoogleKey }: Dependencies,
  idToken: string,
): Promise<string> {
  if (config.googleClientIds.length === 0) {
    throw new ApiError("google_not_configured", "GOOGLE_CLIENT_IDS is not set");
  }
  const { payload } = await jwtVerify(idToken, getGoogleKey, {
    algorithms: ["RS256"],
    issuer: GOOGLE_ISSUERS,
    audience: config.googleClientIds,
    requiredClaims: ["exp"],
  }).catch((cause: unknown) => {
    throw TOKEN_ERROR_TYPES.some((errorType) => cause instanceof errorType)
      ? new ApiError("google_token_invalid", "idToken failed verification", { cause })
      : new ApiError("service_unavailable", "Google's signing keys could not be fetched", {
          cause,
        });
  });
  return parseInput(verifiedClaimsSchema, payload, "google_token_invalid").email;
}
