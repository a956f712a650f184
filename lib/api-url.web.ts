import { apiUrlForHost } from "./api-url-for-host";

export const API_URL: string = apiUrlForHost(
  process.env.EXPO_PUBLIC_API_URL,
  window.location.hostname,
);
