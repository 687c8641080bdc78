import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import PaymentSettingsScreen from "./PaymentSettingsScreen";
import { buildPage, buildStore } from "../../test/builders";
import { buildFailedRefund, buildPaymentSettings, STRIPE_CONNECTION } from "../../test/paymentBuilders";
import { renderScreen } from "../../test/renderScreen";

function renderSettings(responses) {
  const getStore = buildStore({ cashEnabled: true, taxRateBps: 0 });
  renderScreen(PaymentSettingsScreen, {
    responses: { getStore, getPaymentSettings: buildPaymentSettings(), ...responses },
  });
}

it("saves the cash switch, and the tax rate in basis points", async () => {
  const updateStore = jest.fn(() => new Promise(() => {}));
  renderSettings({ getPaymentSettings: buildPaymentSettings({ connection: STRIPE_CONNECTION }), updateStore });
  fireEvent.press(await screen.findByRole("switch"));
  fireEvent.changeText(screen.getByLabelText("Tax included in prices"), "7,5");

  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  await waitFor(() => expect(updateStore.mock.calls[0][0].body).toEqual({ cashEnabled: false, taxRateBps: 750 }));
});

it("keeps cash on while no gateway is connected", async () => {
  renderSettings();

  expect(await screen.findByRole("switch", { checked: true })).toBeDisabled();
});

it("points to a failed refund", async () => {
  renderSettings({ listFailedRefunds: buildPage([buildFailedRefund()]) });

  expect(await screen.findByText("A refund has failed.")).toBeOnTheScreen();
});
