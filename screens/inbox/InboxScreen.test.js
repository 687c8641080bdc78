import { act, fireEvent, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import InboxScreen from "./InboxScreen";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { buildPage } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const MESSAGE = {
  id: "message-1",
  title: "Mango season",
  body: "Fresh today.",
  linkUrl: "https://shop.test/news",
  readAt: null,
  createdAt: "2027-01-05T10:00:00Z",
};

function renderInbox(responses) {
  renderScreen(InboxScreen, { membership: null, responses: { listInboxMessages: buildPage([MESSAGE]), ...responses } });
}

it("marks the shown messages as read", async () => {
  const markInboxRead = jest.fn();

  renderInbox({ markInboxRead });

  expect(await waitForRequestBody(markInboxRead)).toEqual({ lastMessageId: "message-1" });
});

it("shows a message that arrives while it is open", async () => {
  renderInbox({ listInboxMessages: jest.fn(() => buildPage([MESSAGE])).mockReturnValueOnce(buildPage([])) });
  await screen.findByText("No messages yet");

  act(() => dispatchLiveEvent({ type: "inbox.message", data: MESSAGE }));

  expect(await screen.findByText("Mango season")).toBeOnTheScreen();
});

it("opens a link that has no screen in the browser", async () => {
  renderInbox();

  fireEvent.press(await screen.findByText("Open"));

  expect(openBrowserAsync).toHaveBeenCalledWith("https://shop.test/news");
});
