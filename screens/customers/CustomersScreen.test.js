import { fireEvent, screen } from "@testing-library/react-native";

import CustomersScreen from "./CustomersScreen";
import { buildPage } from "../../test/builders";
import { buildCustomer } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

it("lists a customer with no name by their email", async () => {
  renderScreen(CustomersScreen, { responses: { listCustomers: buildPage([buildCustomer({ name: "" })]) } });

  expect(await screen.findByText("maya@example.com")).toBeOnTheScreen();
});

it("shows No results when a search matches nobody", async () => {
  const listCustomers = ({ params }) => buildPage(params.q ? [] : [buildCustomer()]);
  renderScreen(CustomersScreen, { responses: { listCustomers } });

  fireEvent.changeText(screen.getByRole("searchbox"), "zed");

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});
