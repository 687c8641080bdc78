const { availableParallelism } = require("node:os");

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify/flash-list",
  "gifted-charts-core",
  "sonner-native",
  "standard-navigation",
];
// These parts of those packages are already CommonJS.
const PRECOMPILED_PATHS = [
  "/lib/commonjs/.+\\.js$",
  "/expo/virtual/streams.js",
  "/Libraries/Renderer/implementations/",
];

function createProject(platform, testMatch) {
  // The `hermes` engine selects the transforms that Metro applies for a phone.
  const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" };
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    resolver: "react-native-worklets/jest/resolver",
    modulePathIgnorePatterns: ["<rootDir>/server/(\\.venv|var|build)", "<rootDir>/dist"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "@testing-library/react-native/dont-cleanup-after-each"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`, ...PRECOMPILED_PATHS],
  };
}

// Every test runs as iOS. Android repeats those that start the app and render every screen, and adds its own.
module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createProject("ios", ["**/*.test.js", "!**/*.android.test.js"]),
    createProject("android", [
      "**/*.android.test.js",
      "<rootDir>/App.test.js",
      "<rootDir>/navigation/{screens,StorefrontNavigator}.test.js",
    ]),
  ],
};
