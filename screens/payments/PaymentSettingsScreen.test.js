import { fireEvent, screen } from "@testing-library/react-native";

import PaymentSettingsScreen from "./PaymentSettingsScreen";
import { buildPage, buildStore } from "../../test/builders";
import { buildFailedRefund, buildPaymentSettings, STRIPE_CONNECTION } from "../../test/paymentBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const updateStore = jest.fn(() => new Promise(() => {}));

function renderSettings(responses) {
  const getStore = buildStore({ cashEnabled: true, taxRateBps: 0 });
  renderScreen(PaymentSettingsScreen, {
    responses: { getStore, updateStore, getPaymentSettings: buildPaymentSettings(), ...responses },
  });
}

it("saves cash as switched off", async () => {
  renderSettings({ getPaymentSettings: buildPaymentSettings({ connection: STRIPE_CONNECTION }) });
  fireEvent.press(await screen.findByRole("switch"));

  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  expect(await waitForRequestBody(updateStore)).toMatchObject({ cashEnabled: false });
});

it("saves the tax rate in basis points", async () => {
  renderSettings();
  fireEvent.changeText(await screen.findByLabelText("Tax included in prices"), "7,5");

  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  expect(await waitForRequestBody(updateStore)).toMatchObject({ taxRateBps: 750 });
});

it("keeps cash on while no gateway is connected", async () => {
  renderSettings();

  expect(await screen.findByRole("switch", { checked: true })).toBeDisabled();
});

it("points to a failed refund", async () => {
  renderSettings({ listFailedRefunds: buildPage([buildFailedRefund()]) });

  expect(await screen.findByText("A refund has failed.")).toBeOnTheScreen();
});
