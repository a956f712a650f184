import Constants from "expo-constants";

import { apiUrlForHost } from "./api-url-for-host";

export const API_URL: string = apiUrlForHost(
  process.env.EXPO_PUBLIC_API_URL,
  // Expo's development server, as "host:port". A store build has none.
  Constants.expoConfig?.hostUri?.replace(/:\d+$/, ""),
);
