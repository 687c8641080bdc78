import { act, fireEvent, screen } from "@testing-library/react-native";

import VendorScreen from "./VendorScreen";
import { getCart } from "../../state/cart";
import { buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildLine, buildShopItem, buildStorefront } from "../../test/storefrontBuilders";

it.each([
  ["Start a new cart", "item-1"],
  ["Cancel", "item-2"],
])("keeps one vendor in the cart after %p", async (buttonName, expectedItemId) => {
  const store = buildStorefront({ mode: "multi" });
  renderStorefrontScreen(VendorScreen, {
    store,
    params: { vendorId: "outlet-1" },
    cartLines: [buildLine({ itemId: "item-2", outletId: "outlet-2" })],
    responses: { listStorefrontItems: buildPage([buildShopItem({ outletId: "outlet-1" })]) },
  });
  fireEvent.press(await screen.findByRole("button", { name: "Add: Avocados" }));
  const button = await screen.findByRole("button", { name: buttonName });

  await act(async () => fireEvent.press(button));

  expect(getCart(store.slug).lines).toMatchObject([{ itemId: expectedItemId }]);
});
