import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDefaultStore } from "jotai";

import { createFakeSource } from "@/dev/policy-data.fake";
import { openedTermAtom } from "@/libs/ask/opened-term";
import { viewerSourceAtom } from "@/libs/viewer/viewer-source";
import { createTestApp } from "@/test/render-app";

/** Starts the app as the background task does, without rendering it. */
async function startHeadlessSession() {
  const { runtime } = await createTestApp();
  await runtime.sessionStore.getSession();
  return runtime.sessionStore;
}

it("erases the offline cache when the session expires before anything has rendered", async () => {
  await AsyncStorage.setItem("queries:0:list", "{}");
  const sessionStore = await startHeadlessSession();

  await sessionStore.expireSession();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it.each([
  ["the viewer's quote", viewerSourceAtom, createFakeSource()],
  ["the opened definition", openedTermAtom, { term: "baggage", definition: createFakeSource() }],
])("erases %s on sign-out", async (_description, atom, value) => {
  const sessionStore = await startHeadlessSession();
  getDefaultStore().set(atom, value);

  await sessionStore.endSession();

  expect(getDefaultStore().get(atom)).toBeNull();
});
