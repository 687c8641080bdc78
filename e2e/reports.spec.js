import { readFile } from "node:fs/promises";

import { buildPosition, createItem, placeOrder } from "./support/api";
import { expect, getButton, getTab, test } from "./support/fixtures";

test("check 10: a region's export holds only its rows and matches the chart total", async ({
  openApp,
  admin,
  customer,
}) => {
  const northOutlet = await admin.api.post("/outlets", {
    name: "Camden",
    address: "2 Parkway",
    region: "North",
    deliveryFeeMinor: 100,
    ...buildPosition(2),
  });
  const item = await createItem(admin, { priceMinor: 250 });
  const southOrder = await placeOrder(customer, item, { outletId: admin.outlet.id });
  const northOrder = await placeOrder(customer, item, { outletId: northOutlet.id, qty: 3 });
  await Promise.all([southOrder, northOrder].map((order) => admin.api.post(`/orders/${order.id}/accept`)));
  const page = await openApp(admin);

  await getTab(page, "More").click();
  await getButton(page, /^Reports/).click();
  await getButton(page, "All regions").click();
  await page.getByRole("radio", { name: "North" }).click();
  await expect(page.getByRole("heading", { name: "£8.50" })).toBeVisible();
  await getButton(page, "Export").click();
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, "Every order line").click();

  const [header, ...rows] = (await readFile(await (await downloadPromise).path(), "utf8"))
    .trim()
    .split("\r\n")
    .map((line) => line.split(","));
  expect(rows.map((row) => [row[header.indexOf("Region")], row[header.indexOf("Amount")]])).toEqual([
    ["North", "7.50"],
    ["North", "1.00"],
  ]);
});
