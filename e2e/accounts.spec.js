import { fetchInvitePath, inviteManager } from "./support/accounts";
import { buildEmail, buildStaffActor, createItem, OUTLET_POSITION, placeOrder, signInUser } from "./support/api";
import { expect, getButton, getTab, getVisibleText, test } from "./support/fixtures";
import { choosePlace, dismissNewOrders, signInByEmail } from "./support/flows";

test("check 7: a manager sees only their outlet's orders", async ({ openApp, admin, customer }) => {
  const otherOutlet = await admin.api.post("/outlets", { name: "Camden", address: "2 Parkway", ...OUTLET_POSITION });
  const item = await createItem(admin);
  const ownOrder = await placeOrder(customer, item, { outletId: admin.outlet.id });
  const otherOrder = await placeOrder(customer, item, { outletId: otherOutlet.id });
  const manager = buildStaffActor(await signInUser((await inviteManager(admin)).email), admin.store);

  const page = await openApp(manager);
  await dismissNewOrders(page);

  await expect(getButton(page, /^#\d+/)).toHaveText([new RegExp(`^#${ownOrder.number}`)]);
  await expect(manager.api.get(`/orders/${otherOrder.id}`)).rejects.toThrow("status=403");
});

test("an invited manager signs up and lands in a new outlet", async ({ openApp, admin }) => {
  const email = buildEmail();
  const adminPage = await openApp(admin);
  await getTab(adminPage, "More").click();
  await getButton(adminPage, /^Outlets and team/).click();
  await getButton(adminPage, "Add outlet").click();
  await adminPage.getByRole("textbox", { name: "Name" }).fill("Market Row");
  await choosePlace(adminPage, "Brixton");
  await adminPage.getByRole("textbox", { name: "Street and number" }).fill("9 Atlantic Road");
  await getButton(adminPage, "Add outlet").click();
  await getButton(adminPage, /^Market Row/).click();
  await getButton(adminPage, /^Invite a manager/).click();
  await adminPage.getByRole("textbox", { name: "Email" }).fill(email);
  await getButton(adminPage, "Send invite").click();
  await getVisibleText(adminPage, "Invited").waitFor();

  const managerPage = await openApp({}, { path: await fetchInvitePath(email) });
  await getButton(managerPage, "Continue with email").click();
  await signInByEmail(managerPage, email);

  await expect(getVisibleText(managerPage, "Market Row · Open")).toBeVisible();
});

test("a removed manager's open app leaves the store", async ({ openApp, admin }) => {
  const page = await openApp(await signInUser(), { path: (await inviteManager(admin)).path });
  await getButton(page, "Accept invite").click();
  await getVisibleText(page, "No orders yet").waitFor();
  const [manager] = (await admin.api.get(`/members?outletId=${admin.outlet.id}`)).items;

  await admin.api.delete(`/members/${manager.id}`);

  await expect(getVisibleText(page, "Name your store")).toBeVisible();
});

test("a user signs in with Apple and deletes their account", async ({ openApp }) => {
  const page = await openApp();
  const popupPromise = page.waitForEvent("popup");
  await getButton(page, "Continue with Apple").click();
  await getButton(await popupPromise, "Continue").click();
  await getButton(page, "Account").click();
  await expect(getVisibleText(page, "Alex Rivera")).toBeVisible();

  await getButton(page, "Delete account").click();
  await getVisibleText(page, "Delete your account?").waitFor();
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete").click();

  await expect(getButton(page, "Continue with email")).toBeVisible();
});
