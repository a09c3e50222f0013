import type { Page } from "@playwright/test";

import { API_URL } from "./servers";

/** Makes API requests that match `pathGlob` fail as if the server were unreachable. */
export function failRequests(page: Page, pathGlob = "/**") {
  return page.route(`${API_URL}${pathGlob}`, (route) => route.abort());
}

/** Leaves API requests that match `pathGlob` unanswered, which holds a screen in its loading state. */
export function stallRequests(page: Page, pathGlob: string) {
  return page.route(`${API_URL}${pathGlob}`, () => undefined);
}

/**
 * Restarts the app at `path` with no network. Playwright's offline mode would also block the bundle,
 * which a phone has installed, so only the API is cut off and the browser reports being offline.
 */
export async function restartOffline(page: Page, path = "/") {
  await failRequests(page);
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.goto(path);
}
