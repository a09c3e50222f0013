import { useAtomValue } from "jotai";
import { useColorScheme } from "react-native";

import { appearanceAtom } from "@/libs/appearance";
import { THEMES, type Theme } from "@/libs/theme";

export function useTheme(): Theme {
  const preference = useAtomValue(appearanceAtom);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return THEMES[preference === "system" ? systemScheme : preference];
}
