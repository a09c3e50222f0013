import Ionicons from "@expo/vector-icons/Ionicons";
import { useIsRestoring } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { useSessionStatus } from "@/libs/session/session-context";

/**
 * Holds the splash screen until the session, the offline cache and the icon font are loaded, and
 * returns whether they are.
 */
export function useAppStartup(): boolean {
  const isSessionRestored = useSessionStatus() !== "restoring";
  const isCacheRestored = !useIsRestoring();
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isReady = isSessionRestored && isCacheRestored && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
