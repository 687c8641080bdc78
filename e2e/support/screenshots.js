import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const ANIMATION_SETTLE_MS = 600;
const NARROW_VIEWPORT = { width: 320, height: 640 };

async function saveScreenshot(page, path) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path, style: '[data-testid="demo-account-tab"] { display: none !important; }' });
}

/** Saves the screen at 390 and 320 wide under screenshots/, and expects no serious accessibility violation on it. */
export async function captureScreen(page, name) {
  const viewport = page.viewportSize();
  await saveScreenshot(page, `screenshots/${name}.png`);
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `screenshots/narrow/${name}.png`);
  await page.setViewportSize(viewport);

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules("scrollable-region-focusable")
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
