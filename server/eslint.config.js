import eslint from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const devImports = {
  group: ["**/dev/**", "**/test/**"],
  message: "Production code must not import from dev/ or test/.",
};
const routeImports = {
  group: ["**/*.routes.ts"],
  message: "Imports point from routes to services, never back.",
};
const infrastructureImports = {
  group: [
    "express",
    "pg",
    "drizzle-orm",
    "drizzle-orm/*",
    "**/db/**",
    "**/http/**",
    "**/modules/**",
  ],
  message: "analysis/ must not import Express, the database or a feature module.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.ts"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(["dist", "data", ".storage"]),
  eslint.configs.recommended,
  tseslint.configs.strict,
  tseslint.configs.stylistic,
  {
    files: ["**/*.ts"],
    ignores: ["**/*.test.ts", "test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  restrictImports(["src/**"], [devImports]),
  restrictImports(["src/**/*.service.ts"], [devImports, routeImports]),
  restrictImports(["src/analysis/**"], [devImports, infrastructureImports]),
);
