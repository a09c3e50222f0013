import { act, configure, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "@/components/app/app-providers";
import { createDeviceServices } from "@/device-services";
import { createAppRuntime } from "@/libs/app-runtime";
import type { Services } from "@/libs/services/services";

import { TOKENS } from "./fake-api/auth-handlers";
import { FAKE_API_URL } from "./fake-api/fake-api";

const TIME_STEP_MS = 250;
/** Long enough for a request, its retry and the write to storage. */
export const SYNC_DURATION_MS = 2000;

// In fake time. It outlasts one 3 s poll and one query retry.
configure({ asyncUtilTimeout: 5000 });

interface RenderAppOptions {
  url?: string;
  isSignedIn?: boolean;
  /** Replaces some of the device's services. */
  services?: Partial<Services>;
}

/** Builds the app's providers, with the device's services and the fake API. */
export async function createTestApp({ isSignedIn = true, services }: RenderAppOptions = {}) {
  const allServices = { ...createDeviceServices(FAKE_API_URL), ...services };
  if (isSignedIn) await allServices.tokenStorage.writeTokens(JSON.stringify(TOKENS));
  const runtime = createAppRuntime(allServices);
  const wrapper = ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>;
  return { runtime, wrapper };
}

/** Starts the whole app at `url`, on fake timers, and waits until the splash screen is gone. */
export async function renderApp({ url = "/", ...options }: RenderAppOptions = {}) {
  const { runtime, wrapper } = await createTestApp(options);
  jest.mocked(SplashScreen.hide).mockClear();
  renderRouter("./app", { initialUrl: url, wrapper });
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  return runtime;
}

/** Closes the app and starts it again. Only what is in the device's storage survives. */
export async function restartApp(options: RenderAppOptions = {}) {
  await advanceTime(TIME_STEP_MS);
  screen.unmount();
  return renderApp({ ...options, isSignedIn: false });
}

/** React renders only when an `act` ends, so time passes in steps, and effects run between them. */
export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
}
