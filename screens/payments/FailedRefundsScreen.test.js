import { fireEvent, screen } from "@testing-library/react-native";

import FailedRefundsScreen from "./FailedRefundsScreen";
import { buildPage } from "../../test/builders";
import { buildFailedRefund } from "../../test/paymentBuilders";
import { renderScreen } from "../../test/renderScreen";

it("drops a refund from the list once it is recorded as cash", async () => {
  const refunds = [buildFailedRefund()];
  renderScreen(FailedRefundsScreen, {
    responses: { listFailedRefunds: () => buildPage([...refunds]), settleRefundInCash: () => refunds.pop() },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Give cash" }));
  fireEvent.press(await screen.findByRole("button", { name: "Record as cash" }));

  expect(await screen.findByText("No failed refunds")).toBeOnTheScreen();
});
