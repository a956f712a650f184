import type { ExpoConfig } from "expo/config";

import { description, version } from "./package.json";

const APP_ID = "app.setchalk";
/** Both stores want a higher number with every upload. */
const BUILD_NUMBER = 1;

const LIGHT_GROUND = "#efeef3";
const DARK_GROUND = "#1a1a1a";

const PHOTOS_PURPOSE =
  "Setchalk adds the image of your training day to your photos when you tap Save.";

// Expo's template and the libraries ask for these; the app has no use for them.
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

const config: ExpoConfig = {
  name: "Setchalk",
  slug: "setchalk",
  description,
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The device store holds the session token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: DARK_GROUND,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  experiments: { reactCompiler: true },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 160,
        backgroundColor: LIGHT_GROUND,
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: DARK_GROUND,
        },
      },
    ],
    [
      "expo-media-library",
      {
        savePhotosPermission: PHOTOS_PURPOSE,
        // Never shown, as the app asks only to add. The App Store wants the text
        // from every app that links the photo library's reading calls.
        photosPermission: PHOTOS_PURPOSE,
        granularPermissions: [],
      },
    ],
    "./plugins/with-storage-size",
  ],
};

export default config;
