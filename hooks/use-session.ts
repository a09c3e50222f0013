import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import {
  revokeSession,
  signInWithGoogle,
  startEmailSignIn,
  verifyEmailSignIn,
  type VerifyEmailSignInData,
} from "@/api/generated";
import { useServices } from "@/libs/services/services-context";
import { useSessionStore } from "@/libs/session/session-context";

type EmailProof = VerifyEmailSignInData["body"];

const INLINE_ERROR = { isErrorShownInline: true };

export function useStartEmailSignIn(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email: string) => startEmailSignIn({ body: { email } }),
    meta: INLINE_ERROR,
  });
}

/** Signs in with the mail's code, or with the token of its link. */
export function useVerifyEmailSignIn(): UseMutationResult<void, Error, EmailProof> {
  const { startSession } = useSessionStore();
  return useMutation({
    mutationFn: async (body: EmailProof) => {
      const { data: tokens } = await verifyEmailSignIn({ body });
      await startSession(tokens);
    },
    meta: INLINE_ERROR,
  });
}

export function useGoogleSignIn(): UseMutationResult<void, Error, void> {
  const { requestGoogleIdToken } = useServices();
  const { startSession } = useSessionStore();
  return useMutation({
    mutationFn: async () => {
      const idToken = await requestGoogleIdToken();
      if (!idToken) return;
      const { data: tokens } = await signInWithGoogle({ body: { idToken } });
      await startSession(tokens);
    },
    meta: INLINE_ERROR,
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { getSession, endSession } = useSessionStore();
  return useMutation({
    mutationFn: async () => {
      const session = await getSession();
      if (!session) return;
      // Signing out must work offline. A refresh token that was not revoked expires by itself.
      revokeSession({ body: { refreshToken: session.tokens.refreshToken } }).catch(() => undefined);
      await endSession();
    },
  });
}
