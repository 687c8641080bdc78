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

const sharedConfig = {
  resolver: "react-native-worklets/jest/resolver",
  modulePathIgnorePatterns: ["<rootDir>/server/(\\.venv|var|build)", "<rootDir>/dist"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "@testing-library/react-native/dont-cleanup-after-each"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
};

// Every test runs as iOS. Android repeats those that start the app and render every screen, and adds its own.
module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: "iOS", preset: "jest-expo", testMatch: ["**/*.test.js", "!**/*.android.test.js"] },
    {
      ...sharedConfig,
      preset: "jest-expo/android",
      testMatch: ["**/*.android.test.js", "<rootDir>/App.test.js", "<rootDir>/navigation/screens.test.js"],
    },
  ],
};
