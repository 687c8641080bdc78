import { fireEvent, screen } from "@testing-library/react-native";

import ItemScreen from "./ItemScreen";
import { getCart } from "../../state/cart";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildLine, buildShopItem } from "../../test/storefrontBuilders";

const OPTIONS = [
  { id: "olives", names: { en: "Olives" }, priceMinor: 50 },
  { id: "basil", names: { en: "Basil" }, priceMinor: 20 },
  { id: "chilli", names: { en: "Chilli" }, priceMinor: 0 },
];

function renderItem(groupFields, adapters) {
  const group = { id: "toppings", names: { en: "Toppings" }, minSelections: 1, maxSelections: 1, options: OPTIONS };
  const getStorefrontItem = buildShopItem({ optionGroups: [{ ...group, ...groupFields }] });
  renderStorefrontScreen(ItemScreen, { params: { itemId: "item-1" }, responses: { getStorefrontItem }, adapters });
}

it("adds nothing until a required option is chosen", async () => {
  renderItem();

  fireEvent.press(await screen.findByRole("button", { name: "Add · £2.50" }));

  expect(screen.getByText("Make a choice to continue.")).toBeOnTheScreen();
  expect(getCart("corner-shop").lines).toEqual([]);
});

it("prices only the latest choice of a single-choice group", async () => {
  renderItem();

  fireEvent.press(await screen.findByRole("radio", { name: /Olives/ }));
  fireEvent.press(screen.getByRole("radio", { name: /Basil/ }));

  expect(screen.getByRole("button", { name: "Add · £2.70" })).toBeOnTheScreen();
});

it("disables further options at a group's maximum", async () => {
  renderItem({ maxSelections: 2 });

  fireEvent.press(await screen.findByRole("checkbox", { name: /Olives/ }));
  fireEvent.press(screen.getByRole("checkbox", { name: /Basil/ }));

  expect(screen.getByRole("checkbox", { name: "Chilli" })).toBeDisabled();
});

it("shares the item's link", async () => {
  const shareLink = jest.fn();
  renderItem({}, { shareLink });

  fireEvent.press(await screen.findByRole("button", { name: "Share" }));

  expect(shareLink.mock.calls[0][0].url).toBe("http://server.test/s/corner-shop/items/item-1");
});

it("says when a linked item has been removed", async () => {
  renderStorefrontScreen(ItemScreen, { params: { itemId: "item-1" } });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

it("changes the note of a cart line", async () => {
  const line = buildLine({ qty: 2, note: "Firm" });
  renderStorefrontScreen(ItemScreen, {
    cartLines: [line],
    params: { itemId: "item-1", lineKey: line.key },
    responses: { getStorefrontItem: buildShopItem() },
  });

  fireEvent.changeText(await screen.findByDisplayValue("Firm"), "Very ripe");
  fireEvent.press(screen.getByRole("button", { name: "Save · £5.00" }));
  await screen.findByText("Route: Previous");

  expect(getCart("corner-shop").lines).toMatchObject([{ qty: 2, note: "Very ripe" }]);
});
