import { signInDemoActor } from "../support/api";
import { getButton, getVisibleText, test } from "../support/fixtures";
import { dismissNewOrders } from "../support/flows";
import { captureScreen } from "../support/screenshots";

test("reports", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("fern.ashby@example.com"));
  await dismissNewOrders(page);
  await page.getByRole("tab", { name: "More" }).click();
  await getButton(page, /^Reports/).click();
  await getVisibleText(page, "Average order").waitFor();
  await captureScreen(page, "reports-1-week");
  await getButton(page, "30 days").click();
  await getButton(page, "Custom").click();
  await captureScreen(page, "reports-2-custom");
  await getButton(page, "Export").click();
  await captureScreen(page, "reports-3-export");
});
