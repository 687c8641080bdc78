import { render, screen } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import StackHost from "./StackHost";
import { AdaptersContext } from "../state/adapters";
import { StoreContext } from "../state/store";
import { buildStore } from "../test/builders";

function OrderScreen() {
  return <Text>{useTranslation("staff").t("order.title", { number: 1001 })}</Text>;
}

const SCREENS = { Order: OrderScreen };

function Workspace({ fulfillmentType }) {
  return (
    <AdaptersContext value={{}}>
      <StoreContext value={buildStore({ fulfillmentType })}>
        <StackHost key={fulfillmentType} screens={SCREENS} />
      </StoreContext>
    </AdaptersContext>
  );
}

it("shows booking wording in a visit store", async () => {
  render(<Workspace fulfillmentType="visit" />);

  expect(await screen.findByText("Booking #1001")).toBeOnTheScreen();
});

it("shows order wording in a delivery store that opens after a visit store", async () => {
  render(<Workspace fulfillmentType="visit" />);

  screen.rerender(<Workspace fulfillmentType="delivery" />);

  expect(await screen.findByText("Order #1001")).toBeOnTheScreen();
});
