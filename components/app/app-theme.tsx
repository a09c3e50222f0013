import { DarkTheme, DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useAtomValue } from "jotai";
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from "react";
import { Toaster } from "sonner-native";

import { useTheme } from "@/hooks/use-theme";
import { appearanceAtom } from "@/libs/appearance";
import { useServices } from "@/libs/services/services-context";
import type { Theme } from "@/libs/theme";

/** Applies the theme to what the screens don't draw: navigators, system views and toasts. */
export function AppTheme({ children }: PropsWithChildren): ReactElement {
  const { setColorScheme } = useServices();
  const appearance = useAtomValue(appearanceAtom);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
      <Toaster position="top-center" theme={theme.isDark ? "dark" : "light"} />
    </ThemeProvider>
  );
}

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.screenBackground,
      card: colors.cardBackground,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.statusError,
    },
  };
}
