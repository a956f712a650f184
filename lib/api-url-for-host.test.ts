import { apiUrlForHost } from "./api-url-for-host";

test.each([
  ["https://api.example.com", "192.0.2.7", "https://api.example.com"],
  [" https://example.com/api/ ", undefined, "https://example.com/api"],
  ["/api", "127.0.0.1", "/api"],
  ["http://localhost:9000", "192.0.2.7", "http://192.0.2.7:9000"],
  ["http://localhost:9000", "[::1]", "http://[::1]:9000"],
  ["http://localhost.example.com", "192.0.2.7", "http://localhost.example.com"],
  [undefined, "192.0.2.7", "http://192.0.2.7:8787"],
  ["", undefined, "http://localhost:8787"],
])("the setting %p, loaded from %p, gives %p", (setting, host, expected) => {
  expect(apiUrlForHost(setting, host)).toBe(expected);
});
