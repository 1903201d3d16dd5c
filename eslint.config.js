const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const devImports = { group: ["**/dev/**"], message: "Only dev/ and tests may import dev/." };
const adapterImports = { group: ["@/services/**/device-*"], message: "Only entry points import device adapters." };
const screenImports = { group: ["@/screens/**", "@/navigation/**"], message: "Imports run from screens to lib." };
const frameworkImports = {
  regex: "^(react|react-.*|expo|expo-.*|@expo/.*|@/(components|hooks)/.*)$",
  message: "lib/ has no React and no Expo.",
};

function restrictImports(files, patterns) {
  return { files, ignores: ["**/*.test.*"], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    ".cache/",
    "**/dist/",
    "ios/",
    "android/",
    "test-results/",
    "**/.expo/",
    "**/*.gen.ts",
    "lib/database/migrations/",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/no-explicit-any": "error",
      "no-empty": "error",
      // The TypeScript compiler already checks imports, and these rules parse every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.config.js", "plugins/*.js"], languageOptions: { globals: globals.node } },
  { files: ["tailwind.config.ts", "test/setup.ts"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  restrictImports(["index.ts", "{services,widgets,modules}/**"], [devImports]),
  restrictImports(["{navigation,screens}/**"], [devImports, adapterImports]),
  restrictImports(["{components,hooks}/**"], [devImports, adapterImports, screenImports]),
  restrictImports(["lib/**"], [devImports, adapterImports, screenImports, frameworkImports]),
]);
