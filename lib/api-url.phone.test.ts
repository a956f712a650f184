jest.mock("expo-constants", () => ({
  expoConfig: { hostUri: "192.0.2.7:8081" },
}));

test("under npm start, a phone looks for the server on the computer", () => {
  process.env.EXPO_PUBLIC_API_URL = "http://localhost:9000";
  expect(jest.requireActual("./api-url").API_URL).toBe("http://192.0.2.7:9000");
});
