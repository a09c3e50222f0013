const path = require("node:path");
const {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
} = require("expo/config-plugins");
const { version } = require("./package.json");

const APPLICATION_ID = "app.coverlight.mobile";
const BRAND_COLOR = "#0062CC";
const CAMERA_PERMISSION_TEXT = "Coverlight uses the camera to photograph the pages of your policy.";
const ASYNC_STORAGE_SIZE_MB = 100;

/** Android caps AsyncStorage at 6 MB by default, which a few dozen cached policies exceed. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/**
 * expo-notifications adds the push entitlement. Local notifications don't use it, and a free Apple
 * developer account can't sign a build that has it.
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
}

module.exports = ({ projectRoot }) => {
  // Expo resolves assets against the project root, and dev/ is a second root that shares this file.
  const getAssetPath = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, "assets", fileName))}`;

  const config = {
    name: "Coverlight",
    slug: "coverlight",
    version,
    scheme: "coverlight",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // Google sign-in returns through this scheme. On iOS, Expo registers it by default.
      scheme: APPLICATION_ID,
      // The offline cache holds policies, which must not be copied to a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        "android.permission.RECORD_AUDIO",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      // An app built with the iOS 27 SDK must use the scene life cycle.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      ["expo-router", { sitemap: false }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: getAssetPath("splash-icon.png"),
          imageWidth: 160,
          backgroundColor: "#F2F2F7",
          dark: { backgroundColor: "#000000" },
        },
      ],
      [
        "expo-camera",
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: "Coverlight reads the policy photos that you choose.",
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      ["expo-notifications", { icon: getAssetPath("notification-icon.png"), color: BRAND_COLOR }],
      "expo-background-task",
      "expo-font",
      // The app is in English, so a phone in a right-to-left language must not mirror it.
      ["expo-localization", { supportsRTL: false }],
      "expo-web-browser",
      // This plugin uploads source maps, and fails a release build that has no SENTRY_AUTH_TOKEN.
      ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    ],
  };
  return withoutPushEntitlement(withAsyncStorageSize(config));
};
