const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const { readdirSync } = require("node:fs");
const path = require("node:path");

// A directory may import only the directories of later layers, and those of its own layer.
const LAYERS = [["navigation"], ["screens"], ["components", "hooks"], ["api"], ["state", "theme", "utils", "locales"]];
const APP_DIRECTORIES = LAYERS.flat();

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() }));
const areaZones = readdirSync(path.join(__dirname, "screens")).map((area) => ({
  target: `screens/${area}`,
  from: "screens",
  except: [`./${area}`],
  message: "Areas do not import one another. Move shared code to components/ or hooks/.",
}));
const entryPointZones = [
  { target: [...APP_DIRECTORIES, "App.js"], from: "adapters", message: "Get adapters from useAdapters()." },
  { target: [...APP_DIRECTORIES, "adapters", "App.js", "index.js"], from: "dev" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server/.venv", "server/build", "api/schema.d.ts", "test-results"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...areaZones, ...entryPointZones] }],
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-nested-ternary": "error",
      "no-shadow": "error",
    },
  },
  { files: ["**/*.test.js", "test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ["server/awning/website/static/**"], languageOptions: { globals: globals.browser } },
  { files: ["**/*.config.js", "**/*.mjs", "scripts/**", "e2e/**"], languageOptions: { globals: globals.node } },
]);
