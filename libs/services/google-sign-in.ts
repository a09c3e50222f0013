import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import { Platform } from "react-native";

import { getCodeMessage, UserFacingError } from "@/libs/errors";

/** Resolves to Google's ID token, or to null when the user backs out. */
export type RequestGoogleIdToken = () => Promise<string | null>;

interface GoogleClientIds {
  ios: string | undefined;
  android: string | undefined;
}

export const GOOGLE_REDIRECT_URI = `${applicationId}:/oauthredirect`;

export function createGoogleSignIn(clientIds: GoogleClientIds): RequestGoogleIdToken {
  const clientId = Platform.select(clientIds);

  return async () => {
    if (!clientId) {
      throw new UserFacingError(getCodeMessage("google_not_configured"));
    }
    try {
      return await runAuthorizationCodeFlow(clientId);
    } catch (cause) {
      throw new UserFacingError(
        "Google sign-in didn't work. Try again, or use your email address.",
        { cause },
      );
    }
  };
}

async function runAuthorizationCodeFlow(clientId: string): Promise<string | null> {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.error?.code !== "access_denied") {
    throw new Error(`Google authorization failed with code ${result.error?.code}.`);
  }
  if (result.type !== "success") {
    return null;
  }

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier ?? "" },
    },
    discovery,
  );
  if (!idToken) {
    throw new Error("Google's token response has no id_token.");
  }
  return idToken;
}
