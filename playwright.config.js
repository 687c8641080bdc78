const { defineConfig } = require("@playwright/test");
const which = require("which");

const { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL, usesRunningServers } = require("./e2e/support/addresses");

const runPython = "node scripts/run-python.mjs";

module.exports = defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync("chromium-browser", { nothrow: true }) ??
        which.sync("google-chrome", { nothrow: true }) ??
        which.sync("chromium"),
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.js" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.screens.js", timeout: 240_000 },
    { name: "benchmark", testDir: "e2e/benchmark", testMatch: "*.benchmark.js", timeout: 240_000 },
  ],
  webServer: usesRunningServers
    ? []
    : [
        {
          command: `${runPython} -m dev reset && ${runPython} -m dev`,
          env: { PORT: SERVER_PORT, PUBLIC_BASE_URL: SERVER_URL, DATABASE_SCHEMA_SUFFIX: "_e2e" },
          url: `${SERVER_URL}/health`,
          timeout: 600_000,
        },
        {
          command: "expo export dev --platform web && sirv dev/dist --single --quiet",
          env: { PORT: APP_PORT, EXPO_OFFLINE: "1", EXPO_PUBLIC_SERVER_PORT: SERVER_PORT },
          url: APP_URL,
          timeout: 600_000,
        },
      ],
});
