import { fireEvent, screen } from "@testing-library/react-native";

import CustomerScreen from "./CustomerScreen";
import { buildMembership, buildOrder, buildPage } from "../../test/builders";
import { buildCustomer } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

function renderCustomer(options) {
  renderScreen(CustomerScreen, {
    params: { customerId: "customer-1" },
    responses: {
      getCustomer: buildCustomer({ orderCount: 4, spendMinor: 5000 }),
      listOrders: buildPage([buildOrder()]),
      updateCustomerNote: ({ body }) => buildCustomer({ note: body.text }),
    },
    ...options,
  });
}

it("shows the average order", async () => {
  renderCustomer();

  expect(await screen.findByLabelText("Average: £12.50")).toBeOnTheScreen();
});

it("shows a note after it is saved", async () => {
  renderCustomer();

  fireEvent.press(await screen.findByText("Private note"));
  fireEvent.changeText(await screen.findByLabelText("Private note"), "Ring twice");
  fireEvent.press(screen.getByRole("button", { name: "Save note" }));

  expect(await screen.findByText("Ring twice")).toBeOnTheScreen();
});

it("offers no note to a manager", async () => {
  renderCustomer({ membership: buildMembership({ role: "manager", permissions: ["manage_orders"] }) });

  await screen.findByText("Maya Lin");

  expect(screen.queryByText("Private note")).toBeNull();
});
