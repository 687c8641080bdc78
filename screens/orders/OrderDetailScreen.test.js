import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { toast } from "sonner-native";

import OrderDetailScreen from "./OrderDetailScreen";
import { buildMembership, buildOrder } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse } from "../../test/stubApi";

function renderOrderDetail(responses, options) {
  renderScreen(OrderDetailScreen, {
    params: { orderId: "order-1" },
    responses: { getOrder: buildOrder(), ...responses },
    ...options,
  });
}

it("shows Not allowed when the order is forbidden", async () => {
  renderOrderDetail({ getOrder: buildErrorResponse(403, "forbidden") });

  expect(await screen.findByText("Not allowed")).toBeOnTheScreen();
});

it("hides the actions that the member lacks permission for", async () => {
  renderOrderDetail({}, { membership: buildMembership({ role: "manager", permissions: ["reply_to_chat"] }) });

  await screen.findByText("Order #1001");

  expect(screen.queryByRole("button", { name: "Accept order" })).toBeNull();
});

it("requires a reason to reject", async () => {
  renderOrderDetail();

  fireEvent.press(await screen.findByRole("button", { name: "Reject" }));
  fireEvent.press(await screen.findByRole("button", { name: "Reject order" }));

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

it("blocks an action with a toast while offline", async () => {
  renderOrderDetail();
  const acceptButton = await screen.findByRole("button", { name: "Accept order" });
  act(() => onlineManager.setOnline(false));

  fireEvent.press(acceptButton);

  await waitFor(() =>
    expect(toast.error).toHaveBeenCalledWith("You can’t make changes while offline.", expect.anything()),
  );
});

it("repeats a timed-out action from the retry toast", async () => {
  const acceptOrder = jest.fn().mockRejectedValue(new AxiosError("timeout", AxiosError.ETIMEDOUT));
  renderOrderDetail({ acceptOrder });
  fireEvent.press(await screen.findByRole("button", { name: "Accept order" }));
  await waitFor(() => expect(toast.error).toHaveBeenCalled());

  act(() => toast.error.mock.calls[0][1].action.onClick());

  await waitFor(() => expect(acceptOrder).toHaveBeenCalledTimes(2));
});
