import { createHmac, randomBytes, randomInt } from "node:crypto";
import { errors, jwtVerify, SignJWT } from "jose";

const SIGN_IN_CODE_LENGTH = 8;
const RANDOM_TOKEN_BYTE_COUNT = 32;
const SIGNING_ALGORITHM = "HS256";

/** The audience of a signed token, which stops one kind from being used as the other. */
type TokenPurpose = "access" | "sign-in";

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

export function generateRandomToken(): string {
  return randomBytes(RANDOM_TOKEN_BYTE_COUNT).toString("base64url");
}

/** Without `secret`, a copy of the database cannot be searched for an 8-digit code. */
export function computeKeyedHash(secret: string, value: string): string {
  // The prefix keeps a hash of chosen text from being a valid token signature.
  return createHmac("sha256", secret).update(`hash:${value}`).digest("hex");
}

export function signToken(
  secret: string,
  purpose: TokenPurpose,
  subject: string,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setAudience(purpose)
    .setSubject(subject)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(secret));
}

/** Returns the token's subject, or null when it is malformed, forged, expired or of another purpose. */
export async function verifyToken(
  secret: string,
  purpose: TokenPurpose,
  token: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), {
      algorithms: [SIGNING_ALGORITHM],
      audience: purpose,
    });
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
