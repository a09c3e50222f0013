import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { setNetworkConnected } from "@/test/device";
import { TOKENS } from "@/test/fake-api/auth-handlers";
import { failAllRequests } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { advanceTime, renderApp, restartApp, SYNC_DURATION_MS } from "@/test/render-app";

async function renderSyncedApp() {
  const runtime = await renderApp();
  await advanceTime(SYNC_DURATION_MS);
  return runtime;
}

async function refetchQueries({ queryClient }) {
  act(() => void queryClient.invalidateQueries());
  await advanceTime(SYNC_DURATION_MS);
}

async function readStorageText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

describe("offline cache", () => {
  it("shows a policy that was never opened after a cold start offline", async () => {
    const { id } = fakePolicies.addPolicy();
    await renderSyncedApp();
    failAllRequests();
    setNetworkConnected(false);

    await restartApp({ url: `/policies/${id}` });

    expect(await screen.findByText("Lost or stolen bags")).toBeOnTheScreen();
  });

  it("keeps the list when a refetch fails", async () => {
    fakePolicies.addPolicy({ name: "Camper van" });
    const runtime = await renderSyncedApp();
    failAllRequests();
    await refetchQueries(runtime);

    await restartApp();

    expect(await screen.findByRole("button", { name: /Camper van/ })).toBeOnTheScreen();
  });

  it("stores no token from a failed request", async () => {
    const runtime = await renderSyncedApp();
    failAllRequests();

    await refetchQueries(runtime);

    expect(await readStorageText()).not.toContain(TOKENS.accessToken);
  });

  it("drops a policy that was unshared while the app was closed", async () => {
    const { id } = fakePolicies.addPolicy();
    await renderSyncedApp();
    expect(await readStorageText()).toContain(id);
    fakePolicies.deletePolicy(id);

    await restartApp();
    await advanceTime(SYNC_DURATION_MS);

    expect(await readStorageText()).not.toContain(id);
  });

  it("is erased on sign-out", async () => {
    fakePolicies.addPolicy();
    const { sessionStore } = await renderSyncedApp();

    await act(() => sessionStore.endSession());
    await advanceTime(SYNC_DURATION_MS);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("starts normally when a stored query is cut off", async () => {
    await AsyncStorage.setItem("queries:0:list", '{"query":{"sta');

    await renderApp();

    expect(await screen.findByRole("heading", { name: "No policies yet" })).toBeOnTheScreen();
  });
});
