import { test as baseTest, expect } from "@playwright/test";

import { APP_URL } from "./addresses";
import { createAdmin, createCustomer, createItem, placeOrder } from "./api";

function buildStorageState({ token, workspace }) {
  const localStorage = [
    token && { name: "awning.token", value: token },
    workspace && { name: "awning.workspace", value: JSON.stringify({ state: { workspace }, version: 0 }) },
  ].filter(Boolean);
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = baseTest.extend({
  /** Opens the app on its own simulated phone, signed in as `actor` if one is given. Uncaught errors fail the test. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (actor = {}, { path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext({ storageState: buildStorageState(actor), ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  admin: async ({}, provide) => provide(await createAdmin()),
  customer: async ({ admin }, provide) => provide(await createCustomer(admin.store)),
  item: async ({ admin }, provide) => provide(await createItem(admin)),
  order: async ({ customer, item }, provide) => provide(await placeOrder(customer, item)),
});

export { expect };

/** Locates the button whose whole name is `name`, or matches it if it is a pattern. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole("tab", { name });
}

/** Locates `text` on the current screen. Other tabs and screens further down the stack stay in the page. */
export function getVisibleText(scope, text) {
  const matches = scope.getByText(text).filter({ visible: true });
  return matches.and(matches.page().locator(':not([aria-hidden="true"] *)'));
}
