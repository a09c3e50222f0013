import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { http, HttpResponse } from "msw";

import { answerDialog, chooseMenuAction } from "@/test/device";
import { createFakeAccount } from "@/test/fake-api/account-handlers";
import { failAllRequests, fakeApi, recordRequests, stubResponse } from "@/test/fake-api/fake-api";
import { advanceTime, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

async function openSettings() {
  await renderApp({ url: "/settings" });
  await screen.findByText("Free plan");
}

describe("Settings", () => {
  it("shows the usage of the free plan", async () => {
    const usage = { ...createFakeAccount().usage, pdfs: { used: 2, limit: 5 } };
    stubResponse("get", "/account", createFakeAccount({ usage }));

    await openSettings();

    expect(screen.getByText("2 of 5")).toBeOnTheScreen();
  });

  it.each([
    ["See Premium plans", "/paywall"],
    ["Household", "/household"],
  ])("leads from %j to %s", async (buttonName, expectedPathname) => {
    await openSettings();

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  it("changes the appearance", async () => {
    await openSettings();

    chooseMenuAction("Dark");

    expect(await screen.findByRole("button", { name: "Appearance: Dark" })).toBeOnTheScreen();
  });

  it("shares the exported archive", async () => {
    fakeApi.use(http.get("*/account/export", () => HttpResponse.text("archive")));
    await openSettings();

    await pressButton("Export my data");

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(await new File(jest.mocked(shareAsync).mock.lastCall[0]).text()).toBe("archive");
  });

  it("signs out even when the server is unreachable", async () => {
    failAllRequests();
    await renderApp({ url: "/settings" });

    await pressButton("Sign out");
    await answerDialog("Sign out");

    expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  it.each([
    ["Delete", 1, "/welcome"],
    ["Cancel", 0, "/settings"],
  ])("on %j sends %d requests and shows %s", async (answer, expectedCount, expectedPathname) => {
    fakeApi.use(http.delete("*/account", () => new HttpResponse(null, { status: 204 })));
    const requests = recordRequests("delete", "/account");
    await openSettings();

    await pressButton("Delete account");
    await answerDialog(answer);
    await advanceTime(500);

    expect(requests).toHaveLength(expectedCount);
    expect(screen).toHavePathname(expectedPathname);
  });

  it("keeps the user signed in when it fails", async () => {
    await openSettings();
    failAllRequests();

    await pressButton("Delete account");
    await answerDialog("Delete");

    expect(await screen.findByText(/can't reach Coverlight/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/settings");
  });
});
