import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";
import plist from "plist";

import { runExpo } from "@/scripts/expo-cli";
import { ROOT } from "@/scripts/processes";

let scratch: string;
const inScratch = (file: string) => path.join(scratch, file);
const read = (file: string) => readFile(inScratch(file), "utf8");
const readManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    inScratch("android/app/src/main/AndroidManifest.xml"),
  );

beforeAll(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), "setchalk-prebuild-"));
  for (const name of ["package.json", "app.config.ts", "assets", "plugins"]) {
    await cp(path.join(ROOT, name), inScratch(name), { recursive: true });
  }
  await symlink(
    path.join(ROOT, "node_modules"),
    inScratch("node_modules"),
    "junction",
  );
  await runExpo(["prebuild", scratch, "--no-install"], {});
}, 600_000);

afterAll(() => rm(scratch, { recursive: true }));

describe("Android", () => {
  test("it asks for the network, haptics and adding a photo, and no more", async () => {
    const { manifest } = await readManifest();
    const asked = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => [$["android:name"], $["android:maxSdkVersion"]]);

    expect(asked.sort()).toEqual([
      ["android.permission.INTERNET", undefined],
      ["android.permission.VIBRATE", undefined],
      ["android.permission.WRITE_EXTERNAL_STORAGE", "32"],
    ]);
  });

  test("the token stays out of backups and off plain HTTP", async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await readManifest(),
    );
    expect($["android:allowBackup"]).toBe("false");
    expect($["android:usesCleartextTraffic"]).toBeUndefined();
  });

  test("the device store may grow past 6 MB", async () => {
    expect(await read("android/gradle.properties")).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  test("it has its own id, name, themed icon and dark splash", async () => {
    const resource = (file: string) => read(`android/app/src/main/res/${file}`);
    expect(await read("android/app/build.gradle")).toContain(
      "applicationId 'app.setchalk'",
    );
    expect(await resource("values/strings.xml")).toContain(
      '"app_name">Setchalk<',
    );
    expect(await resource("mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      "<monochrome",
    );
    expect(await resource("values-night/colors.xml")).toContain(
      '"splashscreen_background">#1a1a1a<',
    );
  });
});

describe("iOS", () => {
  const readInfo = async () =>
    plist.parse(await read("ios/Setchalk/Info.plist"));

  test("it explains the photo library in its own words, and nothing else", async () => {
    const purposes = Object.entries(await readInfo()).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    expect(Object.fromEntries(purposes)).toEqual({
      NSPhotoLibraryAddUsageDescription:
        expect.stringMatching(/^Setchalk adds/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Setchalk adds/),
    });
  });

  test("it has its own id and name, follows the theme and refuses plain HTTP", async () => {
    expect(await read("ios/Setchalk.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.setchalk"?;/,
    );
    expect(await readInfo()).toMatchObject({
      CFBundleDisplayName: "Setchalk",
      UIUserInterfaceStyle: "Automatic",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });
});
