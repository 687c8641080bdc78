import { fireEvent, screen } from "@testing-library/react-native";

import SubscribeScreen from "./SubscribeScreen";
import SubscriptionEditorScreen from "./SubscriptionEditorScreen";
import SubscriptionScreen from "./SubscriptionScreen";
import SubscriptionsScreen from "./SubscriptionsScreen";
import SubscriptionOffer from "../../components/SubscriptionOffer";
import { setToken } from "../../state/session";
import { buildOrder, buildPage, buildStore } from "../../test/builders";
import { buildPlan, buildSubscription } from "../../test/promotionBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildProfile } from "../../test/storefrontBuilders";
import { buildErrorResponse, waitForRequestBody } from "../../test/stubApi";

const STORE = buildStore({
  paymentMethods: ["card", "cash"],
  outlets: [{ id: "outlet-1", timeZone: "Europe/London" }],
});
const SLICING_GROUP = {
  id: "group-1",
  names: { en: "Slicing" },
  minSelections: 1,
  maxSelections: 1,
  options: [{ id: "option-1", names: { en: "Sliced" }, priceMinor: 0 }],
};
const UNPAID_ORDER = buildOrder({ paymentMethod: "card", customerActions: ["pay", "cancel"] });

function renderCustomerScreen(Screen, responses, params) {
  setToken("token");
  renderScreen(Screen, {
    store: STORE,
    membership: null,
    params: { subscriptionId: "subscription-1", ...params },
    responses: { listAddresses: buildPage([buildSubscription().address]), ...responses },
    otherRouteNames: ["Payment", "Subscribe", "Subscription"],
  });
}

function renderSubscribeScreen(optionGroups, responses) {
  const defaultResponses = {
    getProfile: buildProfile(),
    getStorefrontItem: { id: "item-1", priceMinor: 420, optionGroups },
    listSubscriptionOffers: buildPage([buildPlan()]),
    listSlots: buildPage([{ start: "2027-01-09T10:00:00Z", end: "2027-01-09T10:30:00Z" }]),
    quoteSubscription: buildOrder({ totalMinor: 380, amountDueMinor: 380 }),
  };
  const params = { planId: "plan-1", itemId: "item-1", qty: 1, optionIds: [] };
  renderCustomerScreen(SubscribeScreen, { ...defaultResponses, ...responses }, params);
}

it("opens the subscription form from an item's offer", async () => {
  const ItemOffer = () => <SubscriptionOffer item={{ id: "item-1" }} />;
  renderCustomerScreen(ItemOffer, { listSubscriptionOffers: buildPage([buildPlan()]) });

  fireEvent.press(await screen.findByText("Get it every week for £3.80"));

  expect(await screen.findByText("Route: Subscribe")).toBeOnTheScreen();
});

it("asks for a required option before subscribing", async () => {
  renderSubscribeScreen([SLICING_GROUP]);

  expect(await screen.findByRole("button", { name: "Make a choice to continue." })).toBeDisabled();
});

it("saves a new customer's name with their first subscription", async () => {
  const updateProfile = jest.fn(() => buildProfile());
  renderSubscribeScreen([], {
    getProfile: buildProfile({ name: "" }),
    updateProfile,
    createSubscription: buildSubscription(),
  });

  fireEvent.changeText(await screen.findByLabelText("Name"), "Maya Lin");
  fireEvent.press(await screen.findByRole("button", { name: "Pay £3.80", disabled: false }));
  await screen.findByText("Route: Subscription");

  expect(await waitForRequestBody(updateProfile)).toEqual({ name: "Maya Lin" });
});

it("opens payment for the first order of a card subscription", async () => {
  renderSubscribeScreen([], { createSubscription: buildSubscription({ currentOrder: UNPAID_ORDER }) });

  fireEvent.press(await screen.findByRole("button", { name: "Pay £3.80", disabled: false }));

  expect(await screen.findByText("Route: Payment")).toBeOnTheScreen();
});

it("marks a subscription whose cycle awaits payment", async () => {
  renderCustomerScreen(SubscriptionsScreen, { listSubscriptions: buildPage([buildSubscription({ payable: true })]) });

  expect(await screen.findByText("Awaiting payment")).toBeOnTheScreen();
});

it("places the order and opens payment from a payment link", async () => {
  const responses = { getSubscription: buildSubscription({ payable: true }), placeSubscriptionOrder: UNPAID_ORDER };

  renderCustomerScreen(SubscriptionScreen, responses, { payImmediately: true });

  expect(await screen.findByText("Route: Payment")).toBeOnTheScreen();
});

it("shows the dates of later orders", async () => {
  const getSubscription = buildSubscription({ laterSlotStarts: ["2027-02-26T10:00:00Z"] });

  renderCustomerScreen(SubscriptionScreen, { getSubscription });

  expect(await screen.findByText("Feb")).toBeOnTheScreen();
  expect(screen.getByText("26")).toBeOnTheScreen();
});

it("offers to resume a paused subscription", async () => {
  renderCustomerScreen(SubscriptionScreen, { getSubscription: buildSubscription({ status: "paused" }) });

  expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
});

it("asks for an address when the subscription's was deleted", async () => {
  renderCustomerScreen(SubscriptionScreen, { getSubscription: buildSubscription({ address: null }) });

  expect(await screen.findByRole("button", { name: "Choose an address" })).toBeOnTheScreen();
});

it("sends the changed quantity", async () => {
  const updateSubscription = jest.fn(() => buildErrorResponse(409, "subscription_action_not_allowed"));
  renderCustomerScreen(SubscriptionEditorScreen, {
    getSubscription: buildSubscription({ qty: 1 }),
    updateSubscription,
  });

  fireEvent.press(await screen.findByRole("button", { name: "Increase: Quantity" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect((await waitForRequestBody(updateSubscription)).qty).toBe(2);
});
