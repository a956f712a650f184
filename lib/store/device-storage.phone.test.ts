import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { deviceStorage } from "./device-storage";
import { openShelf } from "./key-value";

test("a value that could not be written is not read back", async () => {
  const shelf = openShelf(deviceStorage, "user");
  await shelf.write([["day", "1 set"]]);

  // Android rolls a failed write back. On iOS it still lands in the cache that serves reads.
  const store = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    if (Platform.OS === "ios") await store(pairs);
    throw new Error("Failed to write value.");
  });

  await expect(shelf.write([["day", "4 sets"]])).rejects.toThrow();
  expect((await shelf.read(["day"])).get("day")).toBe("1 set");
});
