// Replaces the native side of libraries, where jest-expo doesn't. The app's own modules stay real.
import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

import { requireNativeModule } from "expo";

// FlashList 2.0's set-up mocks measuring, but also replaces the list with an undefined export.
jest.dontMock("@shopify/flash-list");

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
// expo-router's testing library installs this mock of Reanimated, which lacks these exports.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
  LayoutAnimationConfig: ({ children }) => children,
}));
// Sentry starts an interval when it is imported, which would outlive a short test file.
jest.mock("@sentry/react-native", () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval").mockImplementation();
  const sentry = jest.requireActual("@sentry/react-native");
  setIntervalSpy.mockRestore();
  return sentry;
});

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("expo-application", () => ({ applicationId: "app.coverlight.mobile" }));

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

// Every `@expo/ui` control on Android asks for the Material palette.
globalThis.expo.modules.ExpoUI = {
  ...requireNativeModule("ExpoUI"),
  getMaterialColors: () => ({}),
};

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", currencyCode: "GBP" }],
  getCalendars: () => [{ timeZone: "Europe/London" }],
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => crypto.randomUUID(),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock(
  "expo-notifications",
  () => jest.requireActual("./notification-center").notificationsMock,
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-camera", () => jest.requireActual("./media").cameraMock);
jest.mock("expo-document-picker", () => jest.requireActual("./media").documentPickerMock);
jest.mock("expo-image-picker", () => jest.requireActual("./media").imagePickerMock);
jest.mock("expo-image-manipulator", () => jest.requireActual("./media").imageManipulatorMock);

// Dragging needs more of Reanimated than its mock has, so only the end-to-end tests drag.
jest.mock("react-native-sortables", () => {
  const { cloneElement } = jest.requireActual("react");
  const Grid = ({ data, renderItem }) =>
    data.map((item, index) => cloneElement(renderItem({ item, index }), { key: item.id }));
  return { Grid, Handle: "SortableHandle", Touchable: "SortableTouchable" };
});
