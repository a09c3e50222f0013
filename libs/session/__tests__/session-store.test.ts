import * as SecureStore from "expo-secure-store";

import { secureTokenStorage } from "@/libs/services/token-storage";
import { TOKENS } from "@/test/fake-api/auth-handlers";

import { createSessionStore } from "../session-store";

async function createRestoredStore(eraseAccountData = async () => undefined) {
  const sessionStore = createSessionStore(secureTokenStorage, eraseAccountData);
  await sessionStore.getSession();
  return sessionStore;
}

it("restores a session after a restart", async () => {
  await (await createRestoredStore()).startSession(TOKENS);

  const restartedStore = await createRestoredStore();

  expect(await restartedStore.getSession()).toEqual({ tokens: TOKENS });
});

it("stays signed out after a sign-out and a restart", async () => {
  const sessionStore = await createRestoredStore();
  await sessionStore.startSession(TOKENS);
  await sessionStore.endSession();

  const restartedStore = await createRestoredStore();

  expect(restartedStore.getStatus()).toBe("signedOut");
});

it("starts signed out when the keychain can't be read", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt"));

  const sessionStore = await createRestoredStore();

  expect(sessionStore.getStatus()).toBe("signedOut");
});

it("erases leftover account data before a session starts", async () => {
  const statusesWhenErased = [];
  const sessionStore = await createRestoredStore(async () => {
    statusesWhenErased.push(sessionStore.getStatus());
  });

  await sessionStore.startSession(TOKENS);

  expect(statusesWhenErased).toEqual(["signedOut"]);
});

it("keeps the tokens on this device, readable while it is locked", async () => {
  const sessionStore = await createRestoredStore();

  await sessionStore.startSession(TOKENS);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", JSON.stringify(TOKENS), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
