import { renderHook, waitFor } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";

import { useTheme } from "@/hooks/use-theme";
import { appearanceAtom } from "@/libs/appearance";

describe("useTheme", () => {
  it("follows the preference that an earlier launch saved", async () => {
    await createStore().set(appearanceAtom, "dark");

    const { result } = renderHook(useTheme, { wrapper: Provider });

    await waitFor(() => expect(result.current.isDark).toBe(true));
  });
});
