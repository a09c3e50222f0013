import * as SecureStore from "expo-secure-store";

/** Keeps the serialised token pair. One value holds both tokens, so a rotation is atomic. */
export interface TokenStorage {
  readTokens: () => Promise<string | null>;
  writeTokens: (serializedTokens: string) => Promise<void>;
  deleteTokens: () => Promise<void>;
}

const TOKENS_KEY = "tokens";

// The background task reads the tokens while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, serializedTokens, KEYCHAIN_OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
};
