// Measures a store's landing, category and item pages with Lighthouse's mobile profile, and fails if one misses a target.
import { chromium } from "@playwright/test";
import lighthouse from "lighthouse";
import { once } from "node:events";
import { createServer } from "node:net";

import playwrightConfig from "../playwright.config.js";

const DEFAULT_STORE_URL = "http://localhost:8000/s/fern-and-fig";
const RUN_COUNT = 3;
const MINIMUMS = { performance: 95, accessibility: 100, seo: 100 };
const MAXIMUMS = { lcpMs: 1250, cls: 0.05 };

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function listPageUrls(browser, storeUrl) {
  const page = await browser.newPage();
  await page.goto(storeUrl);
  const getFirstHref = (selector) =>
    page
      .locator(selector)
      .first()
      .evaluate((link) => link.href);
  const urls = {
    landing: storeUrl,
    category: await getFirstHref(".category-rail a"),
    item: await getFirstHref(".tile a"),
  };
  await page.close();
  return urls;
}

async function measurePage(url, port) {
  const { lhr } = await lighthouse(url, {
    port,
    onlyCategories: Object.keys(MINIMUMS),
    enableErrorReporting: false,
    disableFullPageScreenshot: true,
  });
  if (lhr.runtimeError) throw new Error(`url=${url} could not be measured: ${lhr.runtimeError.message}`);
  const categories = Object.values(lhr.categories);
  const failedAudits = categories.flatMap(({ auditRefs }) =>
    auditRefs.filter(({ id, weight }) => weight > 0 && lhr.audits[id].score < 0.9),
  );
  return {
    ...Object.fromEntries(categories.map(({ id, score }) => [id, Math.round(score * 100)])),
    lcpMs: Math.round(lhr.audits["largest-contentful-paint"].numericValue),
    cls: Number(lhr.audits["cumulative-layout-shift"].numericValue.toFixed(3)),
    benchmarkIndex: lhr.environment.benchmarkIndex,
    failedAudits: failedAudits.map(({ id }) => id).join(", "),
  };
}

/** Returns the run with the median LCP. */
async function measureMedianRun(url, port) {
  const runs = [];
  while (runs.length < RUN_COUNT) runs.push(await measurePage(url, port));
  return runs.sort((first, second) => first.lcpMs - second.lcpMs)[Math.floor(RUN_COUNT / 2)];
}

function meetsTargets(result) {
  return (
    Object.entries(MINIMUMS).every(([name, minimum]) => result[name] >= minimum) &&
    Object.entries(MAXIMUMS).every(([name, maximum]) => result[name] <= maximum)
  );
}

const debuggingPort = await findFreePort();
const chromiumBrowser = await chromium.launch({
  ...playwrightConfig.use.launchOptions,
  args: [`--remote-debugging-port=${debuggingPort}`, "--disable-background-networking"],
});
try {
  const results = {};
  for (const [name, url] of Object.entries(await listPageUrls(chromiumBrowser, process.argv[2] ?? DEFAULT_STORE_URL))) {
    results[name] = await measureMedianRun(url, debuggingPort);
  }
  console.table(results);
  process.exitCode = Object.values(results).every(meetsTargets) ? 0 : 1;
} finally {
  await chromiumBrowser.close();
}
