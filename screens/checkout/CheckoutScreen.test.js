import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { toast } from "sonner-native";

import CheckoutScreen from "./CheckoutScreen";
import { api } from "../../api/client";
import { getCart } from "../../state/cart";
import { useCheckoutDraftStore } from "../../state/checkoutDraft";
import { buildOrder, buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import {
  buildLine,
  buildProfile,
  buildQuote,
  buildStorefront,
  buildStorefrontOutlet,
} from "../../test/storefrontBuilders";
import { buildErrorResponse } from "../../test/stubApi";

// The native digest is unavailable in Jest. The identity function is as free of collisions.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (algorithm, text) => text,
}));

const SLOT = { start: "2027-01-09T09:00:00Z", end: "2027-01-09T09:30:00Z" };
const RETURN_SLOT = { start: "2027-01-11T17:00:00Z", end: "2027-01-11T17:30:00Z" };

const placeOrderSpy = jest.spyOn(api, "placeOrder");
const rejectWithTimeout = () => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT));
const findSubmitButton = (state) => screen.findByRole("button", { name: /^(Place order|Book|Pay)/, ...state });

beforeEach(() => useCheckoutDraftStore.setState(useCheckoutDraftStore.getInitialState()));

function renderCheckout(responses, storeFields) {
  renderStorefrontScreen(CheckoutScreen, {
    store: buildStorefront(storeFields),
    cartLines: [buildLine()],
    responses: { placeOrder: buildOrder(), ...responses },
  });
}

/** Places the order, and returns the request's body. */
async function submitOrder() {
  fireEvent.press(await findSubmitButton({ disabled: false }));
  await screen.findByText(/^Route: /);
  return placeOrderSpy.mock.lastCall[1];
}

/** Sends an order that times out, and returns its idempotency key. */
async function submitOrderUntilTimeout() {
  toast.error.mockClear();
  fireEvent.press(await findSubmitButton({ disabled: false }));
  await waitFor(() => expect(toast.error).toHaveBeenCalled());
  return placeOrderSpy.mock.lastCall[0]["Idempotency-Key"];
}

async function applyPromoCode(code) {
  fireEvent.press(await screen.findByRole("button", { name: "Add a discount code" }));
  fireEvent.changeText(screen.getByLabelText("Discount code"), code);
  fireEvent.press(screen.getByRole("button", { name: "Apply" }));
}

it("sends the amounts that it displayed", async () => {
  renderCheckout({ quoteCart: buildQuote({ totalMinor: 500, amountDueMinor: 300 }) });

  expect(await submitOrder()).toMatchObject({ expectedTotalMinor: 500, expectedAmountDueMinor: 300 });
});

it("empties the cart once the order is placed", async () => {
  renderCheckout();

  await submitOrder();

  expect(getCart("corner-shop").lines).toEqual([]);
});

it("opens payment for an unpaid card order", async () => {
  renderCheckout({ placeOrder: buildOrder({ customerActions: ["pay"] }) }, { paymentMethods: ["card"] });

  await submitOrder();

  expect(screen.getByText("Route: Payment")).toBeOnTheScreen();
});

it("repeats the idempotency key after a timeout", async () => {
  renderCheckout({ placeOrder: rejectWithTimeout });
  const firstKey = await submitOrderUntilTimeout();

  expect(await submitOrderUntilTimeout()).toBe(firstKey);
});

it("changes the idempotency key with the order's content", async () => {
  renderCheckout({ placeOrder: rejectWithTimeout }, { paymentMethods: ["card", "cash"] });
  const firstKey = await submitOrderUntilTimeout();

  fireEvent.press(screen.getByRole("radio", { name: "Cash on delivery" }));

  expect(await submitOrderUntilTimeout()).not.toBe(firstKey);
});

it("shows a refused code's minimum beside the field", async () => {
  const refusal = buildErrorResponse(422, "promo_minimum_not_met", { minOrderMinor: 2000 });
  renderCheckout({ quoteCart: ({ body }) => (body.promoCode ? refusal : buildQuote()) });

  await applyPromoCode("FRESH10");

  expect(await screen.findByRole("alert")).toHaveTextContent("This code needs a minimum order of £20.00.");
});

it("orders with an accepted code", async () => {
  renderCheckout();

  await applyPromoCode(" fresh10 ");
  await screen.findByText("FRESH10 applied");

  expect(await submitOrder()).toMatchObject({ promoCode: "FRESH10" });
});

it("blocks an address outside the delivery area", async () => {
  renderCheckout({ quoteCart: buildErrorResponse(422, "outside_delivery_area") });

  await screen.findByText("Outside delivery area");

  expect(await findSubmitButton()).toBeDisabled();
});

it("requires a name from a customer who has none", async () => {
  renderCheckout({ getProfile: buildProfile({ name: "" }) });

  fireEvent.press(await findSubmitButton({ disabled: false }));

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

it("saves a ticked marketing opt-in", async () => {
  const updateProfile = jest.fn(buildProfile);
  renderCheckout({ updateProfile });

  fireEvent.press(await screen.findByRole("checkbox", { name: "Email me news and offers", checked: false }));
  await submitOrder();

  expect(updateProfile.mock.lastCall[0].body).toEqual({ marketingOptIn: true });
});

it("selects the first slot of a closed outlet", async () => {
  const outlets = [buildStorefrontOutlet({ openingStatus: { open: false } })];
  renderCheckout({ listSlots: buildPage([SLOT]) }, { outlets });
  await screen.findByRole("radio", { name: /9:00/, checked: true });

  expect(await submitOrder()).toMatchObject({ slotStart: SLOT.start });
});

it("books a visit in a slot that fits its duration", async () => {
  const listSlots = ({ params }) => buildPage(params.durationMin === 30 ? [SLOT] : []);
  renderCheckout({ listSlots, quoteCart: buildQuote({ durationMin: 30 }) }, { fulfillmentType: "visit" });

  expect(await submitOrder()).toMatchObject({ slotStart: SLOT.start });
});

it("books a round trip's return after its collection", async () => {
  const listSlots = ({ params }) => buildPage([params.collectionEnd === SLOT.end ? RETURN_SLOT : SLOT]);
  renderCheckout({ listSlots }, { fulfillmentType: "round_trip" });

  expect(await submitOrder()).toMatchObject({ slotStart: SLOT.start, returnSlotStart: RETURN_SLOT.start });
});

it("keeps the customer's entries when they leave checkout and return", async () => {
  const responses = { getProfile: buildProfile({ name: "" }) };
  renderCheckout(responses);
  fireEvent.changeText(await screen.findByLabelText("Name"), "Maya Lin");

  screen.unmount();
  renderCheckout(responses);

  expect(await screen.findByDisplayValue("Maya Lin")).toBeOnTheScreen();
});
