import { act, fireEvent, screen } from "@testing-library/react-native";

import OrderTrackingScreen from "./OrderTrackingScreen";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { setToken } from "../../state/session";
import { buildOrder } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const POSITION = { lat: 51.54, lon: -0.1 };
const ON_THE_WAY = { status: "out_for_delivery", task: { kind: "delivery", status: "picked", agentName: "Ravi Nair" } };
const DELIVERED = { status: "delivered", paymentState: "paid", deliveredAt: "2027-01-08T10:10:00Z" };

beforeEach(() => setToken("token"));

function renderTracking(orderFields, responses) {
  renderScreen(OrderTrackingScreen, {
    otherRouteNames: ["Payment"],
    membership: null,
    params: { orderId: "order-1" },
    responses: { getCustomerOrder: buildOrder({ customerActions: [], ...orderFields }), ...responses },
  });
}

it("updates the ETA from a live agent position", async () => {
  const agent = { ...POSITION, at: new Date().toISOString() };
  renderTracking(ON_THE_WAY, { getOrderTracking: { outlet: POSITION, agent, distanceKm: 1.2, etaMin: 8 } });
  await screen.findByText("Arrives in 8 min");

  act(() =>
    dispatchLiveEvent({ type: "agent.location", data: { ...agent, orderId: "order-1", distanceKm: 0.4, etaMin: 3 } }),
  );

  expect(await screen.findByText("Arrives in 3 min")).toBeOnTheScreen();
});

it("opens the order's lines from the summary row", async () => {
  renderTracking(ON_THE_WAY);

  fireEvent.press(await screen.findByText("Order #1001 · £2.50"));

  expect(await screen.findByText("1 × Avocados")).toBeOnTheScreen();
});

it("cancels a placed order after confirmation", async () => {
  let order = buildOrder();
  const cancelCustomerOrder = () => (order = buildOrder({ status: "cancelled", revision: 2 }));
  renderTracking({}, { getCustomerOrder: () => order, cancelCustomerOrder });

  fireEvent.press(await screen.findByRole("button", { name: "Cancel order" }));
  await screen.findByText("Are you sure you want to cancel?");
  fireEvent.press(screen.getAllByRole("button", { name: "Cancel order" }).at(-1));

  expect(await screen.findByText("You haven’t been charged.")).toBeOnTheScreen();
});

it("shows the reason of a rejected order", async () => {
  renderTracking({ status: "rejected", rejectReason: "Too busy" });

  expect(await screen.findByText("Too busy")).toBeOnTheScreen();
});

it("shows the refund of a rejected order", async () => {
  renderTracking({ status: "rejected", paymentState: "refunded", refundedMinor: 250 });

  expect(await screen.findByText("Your refund: £2.50")).toBeOnTheScreen();
});

it("shows both slots of a round trip", async () => {
  renderTracking({
    fulfillmentType: "round_trip",
    slotStart: "2027-01-08T09:00:00Z",
    slotEnd: "2027-01-08T09:30:00Z",
    returnSlotStart: "2027-01-10T11:00:00Z",
    returnSlotEnd: "2027-01-10T11:30:00Z",
  });

  expect(await screen.findByText(/9:00.*9:30/)).toBeOnTheScreen();
  expect(screen.getByText(/11:00.*11:30/)).toBeOnTheScreen();
});

it("sends the stars and the comment of a rating", async () => {
  const rateOrder = jest.fn(({ body }) => body);
  renderTracking(DELIVERED, { getOrderRating: null, rateOrder });

  fireEvent.press(await screen.findByRole("radio", { name: "4 out of 5" }));
  fireEvent.changeText(screen.getByLabelText("Comment (optional)"), "Lovely");
  fireEvent.press(screen.getByRole("button", { name: "Send rating" }));

  expect(await waitForRequestBody(rateOrder)).toEqual({ starCount: 4, comment: "Lovely" });
});

it("shows an existing rating in place of the form", async () => {
  renderTracking(DELIVERED, { getOrderRating: { starCount: 4, comment: "" } });

  await screen.findByRole("img", { name: "4 out of 5" });

  expect(screen.queryAllByRole("radio")).toHaveLength(0);
});

it("replaces itself with Payment for an unpaid card order", async () => {
  renderTracking({ customerActions: ["pay", "cancel"] });

  expect(await screen.findByText("Route: Payment")).toBeOnTheScreen();
});
