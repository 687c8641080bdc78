import { buildPosition, createAdmin, createCustomer, createItem, placeOrder, signInDemoActor } from "../support/api";
import { createAgent } from "../support/delivery";
import { getButton, getVisibleText, test } from "../support/fixtures";
import { loadStrings } from "../support/languages";
import { captureScreen } from "../support/screenshots";
import { advanceOrder } from "../support/tracking";

const DEMO_LANGUAGES = ["en", "hi", "ar", "de"];
const LANGUAGES = process.env.SCREENSHOT_LANGUAGES?.split(",") ?? [
  "hi",
  "ar",
  "de",
  "ur",
  "ta",
  "th",
  "ja",
  "ru",
  "fi",
];

async function enableDemoLanguages(langs) {
  const admin = await signInDemoActor("fern.ashby@example.com");
  await admin.api.patch("", { langs: [...new Set(langs)] });
}

test.describe.configure({ mode: "default" });
test.beforeAll(() => enableDemoLanguages([...DEMO_LANGUAGES, ...LANGUAGES]));
test.afterAll(() => enableDemoLanguages(DEMO_LANGUAGES));

for (const language of LANGUAGES) {
  const { checkout, common, order: orderStrings, shop } = loadStrings(language);

  test(`shopping in ${language}`, async ({ openApp }) => {
    const customer = await createCustomer({ slug: "fern-and-fig" });
    const [item] = (await customer.api.get("/items?q=Sourdough")).items;
    const page = await openApp(customer, { path: `/s/fern-and-fig/items/${item.id}`, locale: language });
    await page.getByRole("radio").last().click();
    await captureScreen(page, `languages-${language}-2-item`);
    await getButton(page, new RegExp(`^${shop.add} · `)).click();
    await captureScreen(page, `languages-${language}-1-shop`);
    await getButton(page, new RegExp(`^${shop.viewCart}`)).click();
    await getButton(page, new RegExp(`^${common.increase}`)).click({ clickCount: 4, delay: 50 });
    await getVisibleText(page, orderStrings.subtotal).first().waitFor();
    await captureScreen(page, `languages-${language}-3-cart`);
    await getButton(page, checkout.title).click();
    await getVisibleText(page, checkout.addPromo).waitFor();
    await captureScreen(page, `languages-${language}-4-checkout`);
  });

  test(`tracking in ${language}`, async ({ openApp }) => {
    const admin = await createAdmin({ palette: "green", defaultLang: language });
    const customer = await createCustomer(admin.store, { distanceKm: 2 });
    const order = await placeOrder(customer, await createItem(admin, { names: { [language]: "Mango" } }), { qty: 5 });
    const agent = await createAgent(admin, "Ravi Nair");
    await agent.api.put("/agent/duty", { onDuty: true });
    await agent.api.post("/agent/locations", { points: [{ ...buildPosition(0.9), at: new Date() }] });
    await advanceOrder(admin, order, "ready");
    await admin.api.post(`/orders/${order.id}/assign`, { agentId: agent.id });
    await advanceOrder(admin, order, "out_for_delivery");
    const page = await openApp(customer, { path: `/s/${admin.store.slug}/orders/${order.id}` });
    await getVisibleText(page, "Ravi").first().waitFor();
    await captureScreen(page, `languages-${language}-5-tracking`);
  });
}
