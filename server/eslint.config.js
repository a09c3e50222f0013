import eslint from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const devImports = {
  group: ["**/dev/**", "**/test/**", "**/bench/**", "**/drills/**", "**/scripts/**"],
  message: "Production code must import only from src/ and from packages.",
};
const routeImports = {
  group: ["**/*.routes.ts", "**/routes.ts"],
  message: "Imports point from routes to services, never back.",
};
const moduleImports = {
  group: ["**/modules/**"],
  // A JSON column takes its type from the module that owns its content.
  allowTypeImports: true,
  message: "db/ must import only types from a feature module.",
};
const infrastructureImports = {
  group: [
    "express",
    "pg",
    "drizzle-orm",
    "drizzle-orm/*",
    "graphile-worker",
    "**/db/**",
    "**/http/**",
    "**/jobs/**",
    "**/modules/**",
    "**/dependencies.ts",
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
  // The last entry that matches a file replaces the earlier ones.
  restrictImports(["src/**"], [devImports, routeImports]),
  restrictImports(["src/app.ts", "src/routes.ts"], [devImports]),
  restrictImports(["src/db/**"], [devImports, routeImports, moduleImports]),
  restrictImports(["src/analysis/**"], [devImports, routeImports, infrastructureImports]),
);
