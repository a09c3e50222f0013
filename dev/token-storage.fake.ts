import type { TokenStorage } from "@/libs/services/token-storage";

export const FAKE_TOKENS_KEY = "dev.tokens";

export const fakeTokenStorage: TokenStorage = {
  readTokens: async () => localStorage.getItem(FAKE_TOKENS_KEY),
  writeTokens: async (serializedTokens) => localStorage.setItem(FAKE_TOKENS_KEY, serializedTokens),
  deleteTokens: async () => localStorage.removeItem(FAKE_TOKENS_KEY),
};
