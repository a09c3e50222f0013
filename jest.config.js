/** Packages that ship only ES modules or untranspiled source, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@sentry",
  "@shopify/flash-list",
  "gifted-charts-core",
  "sonner-native",
  "msw",
  "@mswjs",
  "@open-draft",
  "rettime",
  "until-async",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/*.test.{ts,tsx}"],
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dist/"],
    setupFiles: ["<rootDir>/test/native-mocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

// Dates in tests must not depend on the machine's time zone.
process.env.TZ = "Europe/London";

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first screen test in a file loads every route.
  testTimeout: 120_000,
};
