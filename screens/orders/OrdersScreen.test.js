import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import OrdersScreen from "./OrdersScreen";
import { buildOrder, buildPage } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

it("prompts a new store to add items", async () => {
  renderScreen(OrdersScreen, {
    responses: { getDashboard: { hasOrders: false, hasItems: false, salesTodayMinor: 0 } },
  });

  expect(await screen.findByRole("button", { name: "Add items" })).toBeOnTheScreen();
});

it("offers no Accept button for an unpaid card order", async () => {
  renderScreen(OrdersScreen, { responses: { listOrders: buildPage([buildOrder({ paymentMethod: "card" })]) } });

  await screen.findByText("Awaiting payment");

  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

it("prefetches the details of a visible order", async () => {
  const getOrder = jest.fn(() => buildOrder());

  renderScreen(OrdersScreen, { responses: { listOrders: buildPage([buildOrder()]), getOrder } });

  await waitFor(() => expect(getOrder).toHaveBeenCalledTimes(1));
});

it("marks an accepted order ready from the list", async () => {
  const markOrderReady = jest.fn(() => buildOrder({ status: "ready" }));
  renderScreen(OrdersScreen, {
    responses: { listOrders: buildPage([buildOrder({ status: "accepted" })]), markOrderReady },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Mark ready" }));

  await waitFor(() => expect(markOrderReady).toHaveBeenCalledTimes(1));
});
