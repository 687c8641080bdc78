import { fireEvent, screen } from "@testing-library/react-native";

import ShopScreen from "./ShopScreen";
import { buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildShopItem, buildStorefront, buildStorefrontOutlet } from "../../test/storefrontBuilders";

function renderShop({ item = buildShopItem(), store } = {}) {
  renderStorefrontScreen(ShopScreen, { store, responses: { listStorefrontItems: buildPage([item]) } });
}

it("totals the added units in the cart bar", async () => {
  renderShop();

  fireEvent.press(await screen.findByRole("button", { name: "Add: Avocados" }));
  fireEvent.press(await screen.findByRole("button", { name: "Increase: Avocados" }));

  expect(await screen.findByRole("button", { name: "View cart, 2 items, £5.00" })).toBeOnTheScreen();
});

it("offers no add button for a sold-out item", async () => {
  renderShop({ item: buildShopItem({ soldOut: true }) });

  await screen.findByText("Sold out");

  expect(screen.queryByRole("button", { name: "Add: Avocados" })).toBeNull();
});

it.each([
  ["is paused", [{ paused: true }], "Not taking orders right now."],
  ["is out of range", [{ coversAddress: false }], "Outside delivery area"],
  ["is closed", [{ openingStatus: { open: false, opensAt: "2027-01-09T09:00:00Z" } }], /^Closed\. Opens: .*9:00/],
  ["does not exist", [], "Not taking orders right now."],
])("shows a notice when the outlet %s", async (description, outletFields, expectedMessage) => {
  renderShop({ store: buildStorefront({ outlets: outletFields.map(buildStorefrontOutlet) }) });

  await screen.findByText("Avocados");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
