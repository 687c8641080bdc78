const { defineConfig } = require("@playwright/test");
const which = require("which");

const { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL, usesRunningServers } = require("./e2e/support/addresses");

const runPython = "node scripts/run-python.mjs";
// The headless shell comes first, because it needs the least CPU time.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium-browser", "google-chrome", "chromium"];
// `npm run test:e2e` needs neither the screenshots' demo data nor the benchmark's minified bundle.
const [resetOption, exportOption] = process.env.E2E_MINIMAL_SETUP ? ["--no-demo", "--no-minify"] : ["", ""];

function findChromium() {
  const executablePath = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(", ")}; set CHROMIUM_PATH`);
  return executablePath;
}

module.exports = defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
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
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Emulating a GPU costs more CPU time than drawing without one.
      args: ["--disable-gpu"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.js", use: { contextOptions: { reducedMotion: "reduce" } } },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.screens.js", timeout: 240_000 },
    { name: "benchmark", testDir: "e2e/benchmark", testMatch: "*.benchmark.js", timeout: 240_000 },
  ],
  webServer: usesRunningServers
    ? []
    : [
        {
          command: `${runPython} -m dev reset ${resetOption} && ${runPython} -m dev`,
          env: { PORT: SERVER_PORT, PUBLIC_BASE_URL: SERVER_URL, DATABASE_SCHEMA_SUFFIX: "_e2e" },
          url: `${SERVER_URL}/health`,
          timeout: 600_000,
        },
        {
          // Expo accepts the project directory only as the last argument, and not right after a boolean option.
          command: `expo export --platform web ${exportOption} --output-dir dist dev && sirv dev/dist --single --quiet`,
          env: { PORT: APP_PORT, EXPO_OFFLINE: "1", EXPO_PUBLIC_SERVER_PORT: SERVER_PORT },
          url: APP_URL,
          timeout: 600_000,
        },
      ],
});
