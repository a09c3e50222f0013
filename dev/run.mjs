// Starts the server's dev entry and Expo's, and stops both when either exits.
import { existsSync } from "node:fs";

import concurrently from "concurrently";

// Expo would look for this file in dev/, which is its project root here.
if (existsSync(".env")) process.loadEnvFile(".env");

const apiPort = process.env.PORT ?? "4000";
const previewPort = process.env.PREVIEW_PORT ?? "8081";
const previewOrigin = `http://localhost:${previewPort}`;

console.log(`
Coverlight is starting. Press Ctrl-C to stop it.

  In a browser   ${previewOrigin}
  On a phone     Open a development build (docs/devices.md) on this network. Scan the QR code
                 that Expo shows in a terminal, or enter this computer's address and port ${previewPort}.
  API            http://localhost:${apiPort}
  Signing in     Use any address: its code is printed here. dev/README.md has the test login.
`);

const { result } = concurrently(
  [
    {
      command: "npm run dev",
      cwd: "server",
      env: { PORT: apiPort, PREVIEW_ORIGIN: previewOrigin },
    },
    {
      command: `npx expo start dev --dev-client --scheme coverlight --port ${previewPort}`,
      // Expo needs the terminal itself for its QR code and key commands.
      raw: true,
      env: {
        EXPO_PUBLIC_DEV_API_PORT: apiPort,
        // Expo needs no account and no internet access.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        // Headless mode skips the download of React Native DevTools, but also hides the QR code.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
        // Metro can't serve a lazily imported module from outside the project root.
        EXPO_NO_METRO_LAZY: "1",
      },
    },
  ],
  { prefix: "none", killOthersOn: ["success", "failure"] },
);

result.catch(() => {
  process.exitCode = 1;
});
