import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";

test("reports", async ({ openApp }) => {
  const page = await openDemoDashboard(openApp);
  await getTab(page, "More").click();
  await getButton(page, /^Reports/).click();
  await getVisibleText(page, "Average order").waitFor();
  await captureScreen(page, "reports-1-week");
  await getButton(page, "30 days").click();
  await getButton(page, "Custom").click();
  await captureScreen(page, "reports-2-custom");
  await getButton(page, "Export").click();
  await captureScreen(page, "reports-3-export");
});
