import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import CustomerChatScreen from "./CustomerChatScreen";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { setToken } from "../../state/session";
import { useUnsentMessageStore } from "../../state/unsentMessages";
import { buildOrder, buildPage } from "../../test/builders";
import { buildChatMessage } from "../../test/chatBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildStorefront } from "../../test/storefrontBuilders";
import { buildErrorResponse, waitForRequestBody } from "../../test/stubApi";

jest.mock("expo-crypto", () => ({ randomUUID: () => "client-message-1" }));

const FAILURE = buildErrorResponse(503, "service_unavailable");

beforeEach(() => {
  setToken("token");
  useUnsentMessageStore.setState({ messages: [] });
});

async function renderChat(responses) {
  renderScreen(CustomerChatScreen, {
    store: buildStorefront(),
    membership: null,
    otherRouteNames: ["OrderTracking"],
    params: { orderId: "order-1" },
    responses: { getCustomerOrder: buildOrder(), listCustomerChatMessages: buildPage([]), ...responses },
  });
  await screen.findByLabelText("Message");
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

function receiveMessage(fields) {
  return act(async () => dispatchLiveEvent({ type: "chat.message", data: buildChatMessage(fields) }));
}

it("puts a suggested question in the composer", async () => {
  await renderChat();

  fireEvent.press(await screen.findByRole("button", { name: "When will you arrive?" }));

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("When will you arrive?");
});

it("opens the order from its card", async () => {
  await renderChat();

  fireEvent.press(await screen.findByRole("button", { name: "View order" }));

  expect(await screen.findByText("Route: OrderTracking")).toBeOnTheScreen();
});

it("shows a repeated live message once", async () => {
  await renderChat();

  await receiveMessage({ senderType: "staff", text: "Nearly there" });
  await receiveMessage({ senderType: "staff", text: "Nearly there" });

  expect(await screen.findAllByText("Nearly there")).toHaveLength(1);
});

it("ignores a live message about another order", async () => {
  await renderChat();

  await receiveMessage({ id: "message-2", orderId: "order-2", text: "Other order" });
  await receiveMessage({ text: "This order" });

  await screen.findByText("This order");
  expect(screen.queryByText("Other order")).toBeNull();
});

it("marks the newest received message as read", async () => {
  const markCustomerChatRead = jest.fn();
  await renderChat({ markCustomerChatRead });

  await receiveMessage({ id: "message-7", senderType: "staff" });

  expect(await waitForRequestBody(markCustomerChatRead)).toEqual({ lastReadMessageId: "message-7" });
});

it("shows a resent message once", async () => {
  const sendCustomerChatMessage = jest.fn(({ body }) => buildChatMessage(body)).mockReturnValueOnce(FAILURE);
  await renderChat({ sendCustomerChatMessage });
  sendText("Hello");

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  await screen.findByText(/^9:50/);
  expect(screen.getAllByText("Hello")).toHaveLength(1);
});

it("clears the failure of a message that the server did save", async () => {
  await renderChat({ sendCustomerChatMessage: FAILURE });
  sendText("Hello");
  await screen.findByText("Not sent");

  await receiveMessage({ text: "Hello" });

  await waitFor(() => expect(useUnsentMessageStore.getState().messages).toEqual([]));
});

it("does not send an offline message after reconnecting", async () => {
  const sendCustomerChatMessage = jest.fn();
  await renderChat({ sendCustomerChatMessage });
  act(() => onlineManager.setOnline(false));
  sendText("Hello");
  await screen.findByText("Not sent");

  await act(async () => onlineManager.setOnline(true));

  expect(sendCustomerChatMessage).not.toHaveBeenCalled();
});

it("keeps a failed message after the screen is reopened", async () => {
  await renderChat({ sendCustomerChatMessage: FAILURE });
  sendText("Hello");
  await screen.findByText("Not sent");

  screen.unmount();
  await renderChat();

  expect(screen.getByText("Hello")).toBeOnTheScreen();
});

it("discards failed messages at sign-out", async () => {
  await renderChat({ sendCustomerChatMessage: FAILURE });
  sendText("Hello");
  await screen.findByText("Not sent");

  act(() => setToken(null));

  expect(screen.queryByText("Hello")).toBeNull();
});

it("disables Send above the length limit", async () => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText("Message"), "a".repeat(2001));

  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
