/** The part of AsyncStorage that the store needs. Only the write of one value is assumed atomic. */
export type KeyValue = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** The values under one key prefix, addressed by the rest of their keys. */
export type Shelf = {
  names(): Promise<string[]>;
  /** Leaves out the names that have no value. */
  read(names: readonly string[]): Promise<Map<string, string>>;
  write(pairs: readonly (readonly [string, string])[]): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
};

// AsyncStorage refuses an empty batch, hence the length checks.
export const openShelf = (storage: KeyValue, owner: string): Shelf => {
  const prefix = `sc/${owner}/`;
  const keyOf = (name: string): string => prefix + name;

  return {
    names: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: async (names) => {
      const pairs =
        names.length > 0 ? await storage.multiGet(names.map(keyOf)) : [];
      return new Map(
        pairs.flatMap(([key, text]) =>
          text === null ? [] : [[key.slice(prefix.length), text.trimEnd()]],
        ),
      );
    },
    write: async (pairs) => {
      if (pairs.length > 0)
        await storage.multiSet(
          pairs.map(([name, text]) => [keyOf(name), text]),
        );
    },
    remove: async (names) => {
      if (names.length > 0) await storage.multiRemove(names.map(keyOf));
    },
  };
};
