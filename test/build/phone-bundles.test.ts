import { readFile } from "node:fs/promises";
import path from "node:path";

import { runExpo } from "@/scripts/expo-cli";
import { ROOT } from "@/scripts/processes";

const API_URL = "https://setchalk.example.com";
const OUTPUT = path.join(ROOT, ".cache/phone");

const exportPhones = (apiUrl: string) =>
  runExpo(
    [
      "export",
      "--platform=ios",
      "--platform=android",
      "--source-maps",
      "--output-dir",
      OUTPUT,
      // Hermes has no compiler for Linux on Arm.
      ...(process.platform === "linux" && process.arch === "arm64"
        ? ["--no-bytecode"]
        : []),
    ],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );

const read = (file: string) => readFile(path.join(OUTPUT, file), "utf8");

test.each(["", "http://setchalk.example.com"])(
  "a release with the server address %p is refused",
  async (apiUrl) => {
    await expect(exportPhones(apiUrl)).rejects.toThrow(
      "https:// address in EXPO_PUBLIC_API_URL",
    );
  },
);

describe("a release with an https address", () => {
  beforeAll(() => exportPhones(API_URL), 1_200_000);

  test.each(["ios", "android"])(
    "holds only the app on %s",
    async (platform) => {
      const { bundle } = JSON.parse(await read("metadata.json")).fileMetadata[
        platform
      ];
      const { sources } = JSON.parse(await read(`${bundle}.map`));
      const folders = sources.flatMap(
        (file) => /^\/([^/]+)\//.exec(file)?.[1] ?? [],
      );

      expect(
        [...new Set(folders)].filter((name) => name !== "assets").sort(),
      ).toEqual([
        "app",
        "components",
        "constants",
        "contract",
        "hooks",
        "lib",
        "node_modules",
      ]);
      expect(sources).toContain("/lib/crash-reports.ts");
      expect((await read(bundle)).includes(API_URL)).toBe(true);
    },
  );
});
