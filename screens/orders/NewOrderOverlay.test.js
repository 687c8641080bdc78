import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import NewOrderOverlay from "./NewOrderOverlay";
import { buildOrder, buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: () => ({ play: jest.fn(), seekTo: async () => {} }),
}));

it("rejects a new order with a suggested reason", async () => {
  const rejectOrder = jest.fn(() => buildOrder({ status: "rejected" }));
  renderScreen(NewOrderOverlay, { responses: { listOrders: buildPage([buildOrder()]), rejectOrder } });

  fireEvent.press(await screen.findByRole("button", { name: "Reject" }));
  fireEvent.press(await screen.findByRole("button", { name: "Closing soon" }));
  fireEvent.press(screen.getByRole("button", { name: "Reject order" }));

  await waitFor(() =>
    expect(rejectOrder).toHaveBeenCalledWith(expect.objectContaining({ body: { reason: "Closing soon" } })),
  );
});

it("calls a rejected visit a booking", async () => {
  renderScreen(NewOrderOverlay, {
    store: buildStore({ fulfillmentType: "visit" }),
    responses: { listOrders: buildPage([buildOrder()]) },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Reject" }));

  expect(await screen.findByRole("button", { name: "Reject booking" })).toBeOnTheScreen();
});
