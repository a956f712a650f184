const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A release build writes these settings into the code, but Metro's cache does
// not know about them and would hand back the previous build's values.
if (process.env.NODE_ENV === "production") {
  config.cacheVersion += JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
      .sort(),
  );
}

module.exports = config;
