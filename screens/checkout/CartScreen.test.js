import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import CartScreen from "./CartScreen";
import { queryClient } from "../../api/queryClient";
import { getCart } from "../../state/cart";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import {
  buildLine,
  buildQuote,
  buildQuoteLine,
  buildStorefront,
  buildStorefrontOutlet,
} from "../../test/storefrontBuilders";

async function renderCart({ qty = 1, quoteLine, outlet }) {
  renderStorefrontScreen(CartScreen, {
    store: buildStorefront({ outlets: [buildStorefrontOutlet(outlet)] }),
    cartLines: [buildLine({ qty })],
    responses: { quoteCart: buildQuote({ lines: [buildQuoteLine(quoteLine)] }) },
  });
  await screen.findByText("Subtotal");
}

it.each([
  [2, "Only 2 left"],
  [0, "No longer available"],
])("explains an available quantity of %i beside the line", async (availableQty, expectedMessage) => {
  await renderCart({ qty: 3, quoteLine: { availableQty } });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("reduces a line to its available quantity", async () => {
  await renderCart({ qty: 3, quoteLine: { availableQty: 2 } });

  fireEvent.press(screen.getByRole("button", { name: "Keep what’s available" }));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(getCart("corner-shop").lines).toMatchObject([{ qty: 2 }]);
});

it("shows a line at its current price", async () => {
  await renderCart({ quoteLine: { priceMinor: 300 } });

  expect(await screen.findByText("£3.00")).toBeOnTheScreen();
});

it.each([
  ["below the minimum order", { minOrderMinor: 1000 }],
  ["outside the delivery area", { coversAddress: false }],
  ["while the outlet is paused", { paused: true }],
])("blocks checkout %s", async (description, outlet) => {
  await renderCart({ outlet });

  expect(screen.getByRole("button", { name: "Checkout" })).toBeDisabled();
});

it("shows the amount that remains for free delivery", async () => {
  await renderCart({ outlet: { deliveryFeeMinor: 200, freeDeliveryThresholdMinor: 1000 } });

  expect(screen.getByText("Add £7.50 for free delivery")).toBeOnTheScreen();
});
