const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A release build writes these settings into the code, but Metro's cache does
// not know about them and would hand back the previous build's values.
config.cacheVersion += JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

config.transformer.getTransformOptions = async (
  _entries,
  { dev, platform },
) => {
  // Every way to make a release bundle passes here: Xcode, Gradle and export.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? "";
  const isHttps = apiUrl.startsWith("https://") && URL.canParse(apiUrl);
  if (!dev && platform !== "web" && !isHttps) {
    throw new Error(
      `A phone release needs your server's https:// address in EXPO_PUBLIC_API_URL, which is ${apiUrl || "not set"}. See docs/store-builds.md.`,
    );
  }
  // With inline requires a module loads on first use, which shortens launch.
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
};

module.exports = config;
