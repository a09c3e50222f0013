import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

const PENDING_INVITE_KEY = "pendingInviteCode";

/**
 * Remembers an invite link that was opened while signed out, and opens it after sign-in. The code
 * goes to storage because the system may close the app while the user fetches the sign-in mail.
 */
export function usePendingInvite(isSignedIn: boolean): void {
  const rememberInvite = useEffectEvent(async (url: string | null) => {
    const code = url && parseInviteCode(url);
    if (code && !isSignedIn) await AsyncStorage.setItem(PENDING_INVITE_KEY, code);
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => rememberInvite(url));
    const subscription = Linking.addEventListener("url", ({ url }) => void rememberInvite(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isSignedIn) void openPendingInvite();
  }, [isSignedIn]);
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
