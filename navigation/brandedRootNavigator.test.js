import { act, screen } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";

import RootNavigator from "./RootNavigator";
import { setToken } from "../state/session";
import { openStaffWorkspace } from "../state/workspace";
import { buildAccount } from "../test/accountBuilders";
import { buildMembership, buildStore } from "../test/builders";
import { renderScreen } from "../test/renderScreen";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { storeSlug: "corner-shop" } } }));
jest.mock("expo-linking", () => ({ getInitialURL: jest.fn(), addEventListener: () => ({ remove: jest.fn() }) }));
jest.mock("./StackHost", () => () => null);
jest.mock("./StaffNavigator", () => () => null);
jest.mock("./StorefrontNavigator", () => {
  const { Text } = jest.requireActual("react-native");
  return function StorefrontSlug({ slug }) {
    return <Text>{slug}</Text>;
  };
});

beforeEach(() => getInitialURL.mockResolvedValue(null));

it("opens its own store when launched by another store's link", async () => {
  getInitialURL.mockResolvedValue("https://shop.test/s/other-shop");

  renderScreen(RootNavigator);
  await act(getInitialURL);

  expect(screen.getByText("corner-shop")).toBeOnTheScreen();
});

it("shows its storefront to the staff of another store", async () => {
  const otherStore = buildStore({ id: "store-2", slug: "other-shop" });
  setToken("token");
  openStaffWorkspace(otherStore.id);

  renderScreen(RootNavigator, {
    responses: { getAccount: buildAccount({ memberships: [buildMembership({ store: otherStore })] }) },
  });

  expect(await screen.findByText("corner-shop")).toBeOnTheScreen();
});
