import { fireEvent, screen } from "@testing-library/react-native";

import OrderHistoryScreen from "./OrderHistoryScreen";
import { getCart } from "../../state/cart";
import { buildOrder, buildOrderLine, buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";

it("opens the cart with a past order's lines", async () => {
  const line = { qty: 3, options: [{ id: "sliced", names: { en: "Sliced" } }], note: "Well baked" };
  const order = buildOrder({ status: "delivered", lines: [buildOrderLine(line)] });
  renderStorefrontScreen(OrderHistoryScreen, {
    responses: { listCustomerOrders: buildPage([order]), getCustomerOrder: order },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Order again" }));
  await screen.findByText("Route: Cart");

  expect(getCart("corner-shop").lines).toMatchObject([line]);
});

it("shows the unread messages about an order", async () => {
  renderStorefrontScreen(OrderHistoryScreen, {
    responses: {
      listCustomerOrders: buildPage([buildOrder()]),
      listUnreadCustomerChats: buildPage([
        { orderId: "order-1", unreadCount: 2 },
        { orderId: "order-2", unreadCount: 1 },
      ]),
    },
  });

  expect(await screen.findByRole("button", { name: "Help, 2" })).toBeOnTheScreen();
});
