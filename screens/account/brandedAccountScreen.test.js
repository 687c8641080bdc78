import { screen } from "@testing-library/react-native";

import AccountScreen from "./AccountScreen";
import { setToken } from "../../state/session";
import { buildAccount } from "../../test/accountBuilders";
import { buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { storeSlug: "corner-shop" } } }));

it("offers no way to another store in a store's own app", async () => {
  setToken("token");
  const otherStore = buildStore({ id: "store-2", slug: "other-shop", name: "Other Shop" });
  renderScreen(AccountScreen, { responses: { getAccount: buildAccount({ storefronts: [otherStore] }) } });

  await screen.findByText("Your stores");

  expect(screen.queryAllByText(/Other Shop|Find a store|Open a new store/)).toEqual([]);
});
