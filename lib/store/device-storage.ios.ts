import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValue } from "./key-value";

// On iOS, AsyncStorage keeps every value of up to 1024 characters in one
// manifest file, and rewrites that file whenever one of them changes. Padding
// gives each value a file of its own, so a save does not rewrite other days.
const OWN_FILE_LENGTH = 1025;

const multiSet: KeyValue["multiSet"] = async (pairs) => {
  const before = await AsyncStorage.multiGet(pairs.map(([key]) => key));
  try {
    await AsyncStorage.multiSet(
      pairs.map(([key, text]) => [key, text.padEnd(OWN_FILE_LENGTH)]),
    );
  } catch (error) {
    // A value is cached even when its file was not written, and a retry would
    // then build on it. Failing to write the old value puts that in the cache.
    await Promise.allSettled(
      before.map(([key, text]) =>
        text === null
          ? AsyncStorage.multiRemove([key])
          : AsyncStorage.multiSet([[key, text]]),
      ),
    );
    throw error;
  }
};

export const deviceStorage: KeyValue = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet,
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
