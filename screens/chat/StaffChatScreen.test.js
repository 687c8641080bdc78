import { fireEvent, screen } from "@testing-library/react-native";

import StaffChatScreen from "./StaffChatScreen";
import { buildOrder, buildPage } from "../../test/builders";
import { buildChatMessage } from "../../test/chatBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse } from "../../test/stubApi";

function renderChat(listChatMessages) {
  renderScreen(StaffChatScreen, {
    params: { orderId: "order-1" },
    responses: { getOrder: buildOrder(), listChatMessages },
  });
}

it("loads older messages at the end of the list", async () => {
  const olderMessage = buildChatMessage({ id: "message-0", clientMessageId: "client-message-0", text: "Older" });
  const firstPage = { items: [buildChatMessage({ text: "Newer" })], nextCursor: "message-1" };
  renderChat(({ params }) => (params.cursor ? buildPage([olderMessage]) : firstPage));

  fireEvent(await screen.findByText("Newer"), "endReached");

  expect(await screen.findByText("Older")).toBeOnTheScreen();
});

it("fills the composer from a quick reply", async () => {
  renderChat(buildPage([]));

  fireEvent.press(await screen.findByRole("button", { name: "Sorry for the wait." }));

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Sorry for the wait.");
});

it("has no composer when the thread is forbidden", async () => {
  renderChat(buildErrorResponse(403, "forbidden"));

  await screen.findByText("Not allowed");

  expect(screen.queryByLabelText("Message")).toBeNull();
});
