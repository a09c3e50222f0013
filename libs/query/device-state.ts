import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Makes queries wait while offline, stop polling in the background, and refetch on return. */
export function connectQueriesToDeviceState(): void {
  // The reachability check would poll a Google server, and only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    // `isConnected` is null until the first reading, which must not show as offline.
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    // The system can start the app in the background, to run the background task.
    setFocused(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
      // iOS delivers no network changes to an app in the background.
      if (state === "active") void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
