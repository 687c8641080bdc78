import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import AccountScreen from "./AccountScreen";
import DeleteAccountScreen from "./DeleteAccountScreen";
import ProfileScreen from "./ProfileScreen";
import { setToken, useSessionStore } from "../../state/session";
import { useWorkspaceStore } from "../../state/workspace";
import { buildAccount } from "../../test/accountBuilders";
import { buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

beforeEach(() => setToken("token"));

it("lets an owner shop in their own store", async () => {
  renderScreen(AccountScreen, { responses: { getAccount: buildAccount() } });

  fireEvent.press(await screen.findByRole("radio", { name: /Customer/ }));

  expect(useWorkspaceStore.getState().workspace).toEqual({ type: "storefront", slug: "corner-shop" });
});

it("lets a user with no store join from a waiting invite", async () => {
  const invite = { id: "member-2", role: "manager", store: buildStore({ id: "store-2" }) };
  const responses = {
    getAccount: buildAccount({ memberships: [] }),
    listWaitingInvites: buildPage([invite]),
    acceptWaitingInvite: invite,
  };
  renderScreen(AccountScreen, { store: null, membership: null, responses });

  fireEvent.press(await screen.findByRole("button", { name: "Join" }));

  await waitFor(() => expect(useWorkspaceStore.getState().workspace).toEqual({ type: "staff", storeId: "store-2" }));
});

it("refuses an invalid phone number beside its field", async () => {
  renderScreen(ProfileScreen, { responses: { getAccount: buildAccount() } });

  fireEvent.changeText(await screen.findByLabelText("Phone number"), "12");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Enter a valid phone number.")).toBeOnTheScreen();
});

it.each([
  ["open_orders", "Wait until your orders or bookings with Corner Shop are complete."],
  ["cash_in_hand", "Hand in the cash you collected for Corner Shop."],
])("explains the deletion blocker %s", async (kind, expectedText) => {
  const responses = { listDeletionBlockers: buildPage([{ kind, storeName: "Corner Shop" }]) };

  renderScreen(DeleteAccountScreen, { responses });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("signs out after deleting the account", async () => {
  renderScreen(DeleteAccountScreen, { responses: { listDeletionBlockers: buildPage([]), deleteAccount: null } });

  fireEvent.press(await screen.findByRole("button", { name: "Delete account", disabled: false }));
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

it("drops an open question when its workspace closes", async () => {
  renderScreen(AccountScreen);
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await screen.findByText("Sign out of this device?");

  screen.unmount();
  renderScreen(ProfileScreen, { responses: { getAccount: buildAccount() } });
  await screen.findByLabelText("Phone number", { includeHiddenElements: true });

  expect(screen.queryByText("Sign out of this device?")).toBeNull();
});
