const ES_MODULES = "d3-|internmap";

const shared = {
  modulePathIgnorePatterns: ["<rootDir>/(.cache|dist|android|ios)/"],
};

const phoneProject = (platform) => {
  const { transformIgnorePatterns } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.phone.test.ts?(x)"],
    resolver: "<rootDir>/test/support/phone-resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/phone-setup.ts"],
    // Metro loads these from source. Their compiled copies lack the worklets
    // that Reanimated needs.
    moduleNameMapper: {
      "^(react-native-(?:gesture-handler|draggable-flatlist)|@gorhom/bottom-sheet)$":
        "<rootDir>/node_modules/$1/src",
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$":
        "<rootDir>/node_modules/$1/src/components/$2",
    },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        "(?!(",
        `(?!(${ES_MODULES}|@bugsnag|@gorhom|@shopify|sonner-native|`,
      ),
    ),
  };
};

module.exports = {
  // Generous, so that a busy machine fails nothing. The benchmark judges speed.
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.phone\\.test\\."],
      moduleNameMapper: {
        "^@/(.*)$": "<rootDir>/$1",
        "^expo-crypto$": "<rootDir>/test/support/node-crypto.ts",
      },
      transform: { "\\.(mjs|[jt]sx?)$": "babel-jest" },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    },
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
