const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// Each layer may import the ones after it.
const LAYERS = ["app", "components", "hooks", "lib", "constants", "contract"];
const TESTS = ["test/**", "**/*.test.{ts,tsx}"];

const ONE_WAY = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), "server", "scripts", "plugins"],
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  })),
  {
    target: "server",
    from: [...LAYERS.slice(0, -1), "scripts", "plugins"],
    message: "The server shares only contract/ with the app.",
  },
  {
    target: [
      ...LAYERS,
      "server",
      "scripts",
      "plugins",
      "index.ts",
      "app.config.ts",
    ],
    from: ["dev", "test"],
    message: "Nothing that ships imports dev/ or test/.",
  },
];

const message = "Hermes, the phone's JavaScript engine, lacks it.";
const missing = (object, properties) =>
  properties.map((property) => ({
    ...(object && { object }),
    property,
    message,
  }));

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    ".cache",
    ".expo",
    "android",
    "ios",
    "test-results",
  ]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    // Many libraries document a default import and export the same by name too.
    rules: {
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: ONE_WAY },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", ...LAYERS.map((layer) => `${layer}/**`)],
    ignores: [...TESTS, "**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...[
          "crypto",
          "document",
          "localStorage",
          "location",
          "Buffer",
          "FinalizationRegistry",
        ].map((name) => ({ name, message })),
      ],
      "no-restricted-properties": [
        "error",
        ...missing(null, ["toSorted", "isWellFormed", "toWellFormed"]),
        ...missing("Array", ["fromAsync"]),
        ...missing("Map", ["groupBy"]),
        ...missing("Object", ["groupBy"]),
        ...missing("globalThis", ["crypto"]),
        ...missing("Intl", [
          "DisplayNames",
          "DurationFormat",
          "ListFormat",
          "Locale",
          "PluralRules",
          "RelativeTimeFormat",
          "Segmenter",
        ]),
      ],
    },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even if empty.
    files: ["test/browser/**"],
    rules: { "no-empty-pattern": "off" },
  },
]);
