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

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["**/*.test.js"],
  testTimeout: 120_000,
  modulePathIgnorePatterns: ["<rootDir>/server/(\\.venv|var|build)", "<rootDir>/dist"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
};
