import { fireEvent, screen } from "@testing-library/react-native";

import AddAgentScreen from "./AddAgentScreen";
import { buildPage } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

it("invites a store-wide agent by email", async () => {
  const inviteMember = jest.fn(() => new Promise(() => {}));
  renderScreen(AddAgentScreen, { responses: { listOutlets: buildPage([]), inviteMember } });

  fireEvent.changeText(screen.getByLabelText("Name"), "Ravi Nair");
  fireEvent.changeText(screen.getByLabelText("Email"), "ravi@example.com");
  fireEvent.press(screen.getByRole("button", { name: "Send invite" }));

  const expectedBody = { role: "agent", name: "Ravi Nair", email: "ravi@example.com", phone: "", outletId: null };
  expect(await waitForRequestBody(inviteMember)).toEqual(expectedBody);
});
