import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValue } from "./key-value";

// On iOS, AsyncStorage keeps every value of up to 1024 characters in one
// manifest file, and rewrites that file whenever one of them changes. Padding
// gives each value a file of its own, so a save does not rewrite other days.
const OWN_FILE_LENGTH = 1025;

export const deviceStorage: KeyValue = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: (pairs) =>
    AsyncStorage.multiSet(
      pairs.map(([key, text]) => [key, text.padEnd(OWN_FILE_LENGTH)]),
    ),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
