import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const ANIMATION_SETTLE_MS = 600;
const NARROW_VIEWPORT = { width: 320, height: 640 };
// Taller than a phone, so that the picture holds about as much content as the one at 100%.
const LARGE_TEXT_VIEWPORT = { width: 390, height: 1300 };
const LARGE_FONT_SCALE = 2;

async function saveScreenshot(page, path) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({
    path,
    animations: "disabled",
    style: '[data-testid="demo-account-tab"] { display: none !important; }',
  });
}

/** Scales the text of the app as a phone does, or that of a website page as a browser does. */
function setFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    if (window.preview) window.preview.setFontScale(scale);
    else document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
}

async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules("scrollable-region-focusable")
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the screen to screenshots/, at 320 wide to screenshots/narrow/ and at 200% text size to
 * screenshots/large-text/. Expects no serious accessibility violation on it.
 */
export async function captureScreen(page, name, { includesLargeText = true } = {}) {
  const viewport = page.viewportSize();
  await saveScreenshot(page, `screenshots/${name}.png`);
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `screenshots/narrow/${name}.png`);
  if (includesLargeText) {
    await page.setViewportSize(LARGE_TEXT_VIEWPORT);
    await setFontScale(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, `screenshots/large-text/${name}.png`);
    await setFontScale(page, 1);
  }
  await page.setViewportSize(viewport);
  await expectAccessible(page, name);
}
