import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { toast } from "sonner-native";

import GatewaySetupScreen from "./GatewaySetupScreen";
import { buildPaymentSettings, STRIPE_CONNECTION } from "../../test/paymentBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse } from "../../test/stubApi";

function renderSetup(responses) {
  renderScreen(GatewaySetupScreen, {
    params: { gatewayName: "stripe" },
    responses: { getPaymentSettings: buildPaymentSettings(), ...responses },
  });
}

async function submitSecretKey(secretKey) {
  fireEvent.changeText(await screen.findByLabelText("Secret key"), secretKey);
  fireEvent.press(screen.getByRole("button", { name: "Connect Stripe" }));
}

it("refuses a malformed key beside its field", async () => {
  renderSetup();

  await submitSecretKey("pk_public");

  expect(await screen.findByText("That doesn’t look right. Starts with sk_.")).toBeOnTheScreen();
});

it("keeps the typed key when the gateway refuses it", async () => {
  renderSetup({ connectGateway: buildErrorResponse(422, "gateway_keys_refused", { gateway: "Stripe" }) });

  await submitSecretKey("sk_revoked");

  await waitFor(() => expect(toast.error.mock.calls[0][0]).toMatch("Stripe didn’t accept these keys"));
  expect(screen.getByLabelText("Secret key")).toHaveDisplayValue("sk_revoked");
});

it("disconnects after confirmation", async () => {
  const getPaymentSettings = buildPaymentSettings({ connection: STRIPE_CONNECTION });
  renderSetup({ getPaymentSettings, disconnectGateway: buildPaymentSettings() });

  fireEvent.press(await screen.findByRole("button", { name: "Disconnect Stripe" }));
  fireEvent.press(await screen.findByRole("button", { name: "Disconnect" }));

  expect(await screen.findByRole("button", { name: "Connect Stripe" })).toBeOnTheScreen();
});
