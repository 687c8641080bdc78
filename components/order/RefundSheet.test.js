import { fireEvent, screen } from "@testing-library/react-native";

import RefundSheet from "./RefundSheet";
import { buildOrder, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const ORDER = buildOrder({ paymentMethod: "card", totalMinor: 2500, amountDueMinor: 2000, refundedMinor: 400 });
const refundOrder = jest.fn(() => ORDER);

function renderRefundSheet(storeFields) {
  const Screen = () => <RefundSheet order={ORDER} visible onClose={jest.fn()} />;
  renderScreen(Screen, { store: buildStore(storeFields), responses: { refundOrder } });
}

async function submitPartialRefund(amountText) {
  fireEvent.press(await screen.findByText("Part of it"));
  fireEvent.changeText(screen.getByLabelText("Amount"), amountText);
  fireEvent.press(screen.getByRole("button", { name: /^Refund/ }));
}

it("shows how a full refund divides between the card and the gift card", async () => {
  renderRefundSheet();

  expect(await screen.findByText("£16.00")).toBeOnTheScreen();
  expect(screen.getByText("£5.00")).toBeOnTheScreen();
});

it.each([
  ["GBP", 2, "12.50"],
  ["JPY", 0, "1250"],
  ["KWD", 3, "1.25"],
])("sends a partial %s refund in minor units", async (currency, currencyExponent, amountText) => {
  renderRefundSheet({ currency, currencyExponent });

  await submitPartialRefund(amountText);

  expect(await waitForRequestBody(refundOrder)).toEqual({ amountMinor: 1250, expectedRefundedMinor: 400 });
});

it("refuses more than remains", async () => {
  renderRefundSheet();

  await submitPartialRefund("21.01");

  expect(await screen.findByText("Enter 21.00 or less.")).toBeOnTheScreen();
});
