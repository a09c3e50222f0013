import type { Page } from "@playwright/test";

import { API_URL } from "./servers";

/** Edits the server's JSON response to `GET path`, to reach a state that the samples don't give. */
export function editResponse<Body>(page: Page, path: string, editBody: (body: Body) => Body) {
  return page.route(`${API_URL}${path}`, async (route) => {
    if (route.request().method() !== "GET") return route.fallback();
    const response = await route.fetch();
    return route.fulfill({ response, json: editBody(await response.json()) });
  });
}
