const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];
const NON_PRODUCTION_DIRECTORIES = ["dev", "test", "e2e"];

/** Forbids the production code in `files` to import from the given top-level directories. */
function forbidImports(files, directories) {
  const from = [...directories, ...NON_PRODUCTION_DIRECTORIES, "server"];
  return {
    files,
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: [{ target: ".", from }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "server",
    "api/generated",
    "**/dist",
    "**/.expo",
    "ios",
    "android",
    "playwright-report",
    "test-results",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-restricted-paths": ["error", { zones: [{ target: ".", from: "server" }] }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-console": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["dev/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Only dev/ may branch on the web platform. Add a service and a stand-in.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },

  // Imports point one way: routes, then components, then hooks, then api and libs.
  forbidImports(["app/**", "*.{ts,tsx}"], []),
  forbidImports(["components/**"], ["app"]),
  forbidImports(["hooks/**"], ["app", "components"]),
  forbidImports(["api/**", "libs/**"], ["app", "components", "hooks"]),
]);
