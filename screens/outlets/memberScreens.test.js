import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import MemberInviteScreen from "./MemberInviteScreen";
import MemberScreen from "./MemberScreen";
import { buildMember } from "../../test/accountBuilders";
import { buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

it("requires an outlet to invite a manager", async () => {
  renderScreen(MemberInviteScreen);

  fireEvent.changeText(screen.getByLabelText("Email"), "imogen@example.com");
  fireEvent.press(screen.getByRole("button", { name: "Send invite" }));

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

it.each([
  ["agent", /^Agent/],
  ["admin", /^Admin/],
])("invites an %s without an outlet", async (role, name) => {
  const inviteMember = jest.fn();
  renderScreen(MemberInviteScreen, { responses: { inviteMember } });

  fireEvent.changeText(screen.getByLabelText("Email"), "imogen@example.com");
  fireEvent.press(screen.getByRole("radio", { name }));
  fireEvent.press(screen.getByRole("button", { name: "Send invite" }));

  expect(await waitForRequestBody(inviteMember)).toMatchObject({ role, outletId: null });
});

it("grants a permission to a manager", async () => {
  const updateMember = jest.fn();
  renderScreen(MemberScreen, {
    params: { memberId: "member-2" },
    responses: { getMember: buildMember(), updateMember },
  });

  fireEvent.press(await screen.findByRole("switch", { name: /^Refunds/ }));
  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  expect((await waitForRequestBody(updateMember)).perms).toEqual(["issue_refunds", "manage_orders"]);
});

it("offers no stock permission in a service store", () => {
  renderScreen(MemberInviteScreen, { store: buildStore({ kind: "service", fulfillmentType: "visit" }) });

  expect(screen.getByRole("switch", { name: /^Bookings/ })).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: /^Stock/ })).not.toBeOnTheScreen();
});

it("revokes an invite after confirmation", async () => {
  const removeMember = jest.fn();
  const responses = { getMember: buildMember({ status: "invited" }), removeMember };
  renderScreen(MemberScreen, { params: { memberId: "member-2" }, responses });

  fireEvent.press(await screen.findByRole("button", { name: "Revoke invite" }));
  fireEvent.press(await screen.findByRole("button", { name: "Revoke" }));

  await waitFor(() => expect(removeMember).toHaveBeenCalledTimes(1));
});
