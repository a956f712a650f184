import type * as z from "zod";

import { deviceStorage } from "./device-storage";
import { seal, unseal } from "./envelope";
import { openShelf } from "./key-value";

export type DeviceValue<T> = {
  read(): Promise<T | undefined>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
};

/** A small value that belongs to this device and is never synced. */
export const deviceValue = <T>(
  name: string,
  schema: z.ZodType<T>,
): DeviceValue<T> => {
  const shelf = openShelf(deviceStorage, "device");
  return {
    read: async () => unseal((await shelf.read([name])).get(name), schema),
    write: (value) => shelf.write([[name, seal(value)]]),
    remove: () => shelf.remove([name]),
  };
};
