import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { Alert } from "react-native";

import { secureTokenStorage } from "@/libs/services/token-storage";

import { createDefaultHandlers, fakeApi } from "./fake-api/fake-api";
import { resetNotificationCenter } from "./notification-center";

beforeAll(() => fakeApi.listen({ onUnhandledRequest: "error" }));

beforeEach(async () => {
  fakeApi.resetHandlers(...createDefaultHandlers());
  await AsyncStorage.clear();
  await secureTokenStorage.deleteTokens();
  resetNotificationCenter();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  jest.spyOn(Alert, "alert").mockImplementation();
  jest.clearAllMocks();
});

afterAll(() => fakeApi.close());
