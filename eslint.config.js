import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// Each folder may import only from those after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "services",
  "notifications",
  "storage",
  "utils",
  "content",
  "constants",
];
const SHARED_WITH_SERVER = ["utils", "content", "constants"];
const TOOLING = ["web", "server", "scripts", "test", "e2e", "__tests__"];

const zones = [
  ...LAYERS.map((layer, index) => ({ target: layer, from: [...LAYERS.slice(0, index), ...TOOLING] })),
  { target: "src", from: [...LAYERS, ...TOOLING] },
  { target: "server", from: [...LAYERS.filter((layer) => !SHARED_WITH_SERVER.includes(layer)), "test"] },
].map((zone) => ({ ...zone, message: "Imports run downwards: see docs/architecture.md." }));

export default [
  { ignores: ["dist/", ".expo/", "data/", "ios/", "android/"] },
  ...expo,
  {
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import/no-named-as-default-member": "off",
      eqeqeq: "error",
      "prefer-const": "error",
    },
  },
  {
    files: SHARED_WITH_SERVER.map((layer) => `${layer}/**`),
    rules: {
      "import/extensions": ["error", "ignorePackages"],
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@react-native*", "node:*"] }],
    },
  },
  { files: [...TOOLING.map((folder) => `${folder}/**`), "*.js", "*.cjs"], languageOptions: { globals: globals.node } },
  { files: ["__tests__/rules/**", "__tests__/app/**", "test/**"], languageOptions: { globals: globals.jest } },
];
