import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import InviteScreen from "./InviteScreen";
import { setToken } from "../../state/session";
import { openInvite, useWorkspaceStore } from "../../state/workspace";
import { buildAccount } from "../../test/accountBuilders";
import { buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

const invite = { id: "member-2", store: buildStore(), role: "manager", outletName: "Islington" };

beforeEach(() => {
  setToken("token");
  openInvite("invite-token");
});

it("opens the store once a signed-in user accepts", async () => {
  const responses = { getAccount: buildAccount({ memberships: [] }), getInvite: invite, acceptInvite: invite };
  renderScreen(InviteScreen, { store: null, membership: null, responses });

  fireEvent.press(await screen.findByRole("button", { name: "Accept invite" }));

  await waitFor(() => expect(useWorkspaceStore.getState().workspace).toEqual({ type: "staff", storeId: "store-1" }));
});

it("explains a link that no longer works", async () => {
  renderScreen(InviteScreen, { store: null, membership: null });

  expect(await screen.findByText("This invite link no longer works")).toBeOnTheScreen();
});
