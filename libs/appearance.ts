import AsyncStorage from "@react-native-async-storage/async-storage";
import { atomWithStorage, createJSONStorage, unwrap } from "jotai/utils";

export type AppearancePreference = "system" | "light" | "dark";

const storedAppearanceAtom = atomWithStorage<AppearancePreference>(
  "appearance",
  "system",
  createJSONStorage<AppearancePreference>(() => AsyncStorage),
);

/** The device-wide appearance preference. It reads "system" until storage has answered. */
export const appearanceAtom = unwrap(storedAppearanceAtom, (previous) => previous ?? "system");
