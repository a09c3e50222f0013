import { MutationObserver } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { http } from "msw";

import { createInvite } from "@/api/generated";
import { fakeApi } from "@/test/fake-api/fake-api";
import { createErrorResponse } from "@/test/fake-api/responses";
import { advanceTime, renderApp } from "@/test/render-app";

async function runRefusedMutation(response: Response, meta = {}) {
  fakeApi.use(http.post("*/household/invites", () => response));
  const { queryClient } = await renderApp();
  const mutation = new MutationObserver(queryClient, { mutationFn: () => createInvite(), meta });
  mutation.mutate().catch(() => undefined);
  await advanceTime(500);
}

it("opens the paywall with the limit that was reached", async () => {
  await runRefusedMutation(createErrorResponse(403, "limit_reached", { limit: "household" }));

  expect(screen).toHavePathnameWithParams("/paywall?limit=household");
});

it("shows no toast for a failure that the screen shows itself", async () => {
  await runRefusedMutation(createErrorResponse(409, "trial_used"), { isErrorShownInline: true });

  expect(screen.queryByText("You've already had the free trial.")).toBeNull();
});

it("shows any other failed change in a toast", async () => {
  await runRefusedMutation(createErrorResponse(403, "forbidden"));

  expect(screen.getByText("Only the owner can do that.")).toBeOnTheScreen();
});
