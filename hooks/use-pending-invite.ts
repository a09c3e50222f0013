import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import { router } from "expo-router";
import { useEffect } from "react";

import { useSessionStatus, useSessionStore } from "@/libs/session/session-context";

const PENDING_INVITE_KEY = "pendingInviteCode";

/**
 * Stores an invite link that was opened while signed out, and opens it after sign-in. The code goes
 * to storage because the system may close the app while the user fetches the sign-in mail.
 */
export function usePendingInvite(canNavigate: boolean): void {
  const { getSession } = useSessionStore();
  const isSignedIn = useSessionStatus() === "signedIn";

  useEffect(() => {
    async function storeInvite(url: string | null): Promise<void> {
      const code = url && parseInviteCode(url);
      if (code && !(await getSession())) await AsyncStorage.setItem(PENDING_INVITE_KEY, code);
    }

    void Linking.getInitialURL().then(storeInvite);
    const subscription = Linking.addEventListener("url", ({ url }) => void storeInvite(url));
    return () => subscription.remove();
  }, [getSession]);

  useEffect(() => {
    if (canNavigate && isSignedIn) void openPendingInvite();
  }, [canNavigate, isSignedIn]);
}

function parseInviteCode(url: string): string | null {
  const { hostname, pathname, searchParams } = new URL(url);
  // In `coverlight://join`, the route's name is in the host position.
  const isInvite = hostname === "join" || pathname === "/join";
  return isInvite ? searchParams.get("code") : null;
}

async function openPendingInvite(): Promise<void> {
  const code = await AsyncStorage.getItem(PENDING_INVITE_KEY);
  if (code) {
    await AsyncStorage.removeItem(PENDING_INVITE_KEY);
    router.navigate({ pathname: "/join", params: { code } });
  }
}
