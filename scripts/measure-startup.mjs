// Usage: node scripts/measure-startup.mjs URL...
// Opens each served web export in turn with an empty cache, and prints the median time to its welcome screen.
import { chromium } from "@playwright/test";

import playwrightConfig from "../playwright.config.js";
import { calculateMedian } from "./statistics.js";

const RUN_COUNT = 15;

async function measureStartup(browser, url) {
  const page = await browser.newPage({ viewport: playwrightConfig.use.viewport });
  const session = await page.context().newCDPSession(page);
  await session.send("Performance.enable", { timeDomain: "threadTicks" });
  await page.goto(url, { waitUntil: "commit" });
  const elapsedTime = await page.waitForFunction(
    () => globalThis.document.body?.textContent.includes("Continue with email") && performance.now(),
  );
  const { metrics } = await session.send("Performance.getMetrics");
  const sample = {
    elapsedMs: await elapsedTime.jsonValue(),
    mainThreadCpuMs: 1000 * metrics.find(({ name }) => name === "TaskDuration").value,
  };
  await page.close();
  return sample;
}

const builds = process.argv.slice(2).map((url) => ({ url, samples: [] }));
const sharedBrowser = await chromium.launch(playwrightConfig.use.launchOptions);
for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
  for (const { url, samples } of builds) samples.push(await measureStartup(sharedBrowser, url));
}
await sharedBrowser.close();

console.table(
  builds.map(({ url, samples }) => ({
    url,
    elapsedMs: calculateMedian(samples, "elapsedMs"),
    mainThreadCpuMs: calculateMedian(samples, "mainThreadCpuMs"),
  })),
);
