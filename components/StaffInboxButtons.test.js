import { screen } from "@testing-library/react-native";

import StaffInboxButtons from "./StaffInboxButtons";
import { buildMembership } from "../test/builders";
import { renderScreen } from "../test/renderScreen";

it.each([
  ["reply_to_chat", "Messages, 2"],
  ["manage_delivery", "Alerts, 3"],
])("gives a manager with only %s the one button %s", async (permission, expectedName) => {
  renderScreen(StaffInboxButtons, {
    membership: buildMembership({ role: "manager", permissions: [permission] }),
    responses: { getChatUnreadCount: { unreadCount: 2 }, getAlertUnreadCount: { unreadCount: 3 } },
  });

  await screen.findByRole("button", { name: expectedName });

  expect(screen.getAllByRole("button")).toHaveLength(1);
});
