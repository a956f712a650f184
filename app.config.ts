import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.setchalk";

const config: ExpoConfig = {
  name: "Setchalk",
  slug: "setchalk",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: "single" },
};

export default config;
