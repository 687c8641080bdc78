import { fireEvent, screen } from "@testing-library/react-native";

import ChatInboxScreen from "./ChatInboxScreen";
import { buildPage } from "../../test/builders";
import { buildChatMessage, buildChatThread } from "../../test/chatBuilders";
import { renderScreen } from "../../test/renderScreen";

it("prefixes the preview of a staff message", async () => {
  const thread = buildChatThread({ lastMessage: buildChatMessage({ senderType: "staff", text: "On its way" }) });

  renderScreen(ChatInboxScreen, { responses: { listChatThreads: buildPage([thread]) } });

  expect(await screen.findByText("You: On its way")).toBeOnTheScreen();
});

it("has its own empty state for the unread filter", async () => {
  const listChatThreads = ({ params }) => buildPage(params.unread ? [] : [buildChatThread()]);
  renderScreen(ChatInboxScreen, { responses: { listChatThreads } });
  await screen.findByText("Maya Lin");

  fireEvent.press(screen.getByRole("button", { name: "Unread" }));

  expect(await screen.findByText("You’re all caught up")).toBeOnTheScreen();
});
