import { render, screen, waitFor } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";
import { I18nManager, Text } from "react-native";

import StackHost from "./StackHost";
import { AdaptersContext } from "../state/adapters";
import { applyLanguage } from "../state/language";
import { resumeReload, saveReload } from "../state/reload";
import { usePendingRouteStore } from "../state/workspace";

const adapters = { reloadInDirection: jest.fn(), crashReporter: { recordError: jest.fn() } };

function ShopScreen() {
  return <Text>{useTranslation().t("common.search")}</Text>;
}

const SCREENS = { Shop: ShopScreen, Item: ({ route }) => <Text>{route.params.itemId}</Text> };

function Workspace({ language }) {
  return (
    <AdaptersContext value={adapters}>
      <StackHost screens={SCREENS} language={language} />
    </AdaptersContext>
  );
}

async function startAfterReload(reload) {
  await saveReload(reload);
  resumeReload();
}

beforeEach(async () => {
  I18nManager.isRTL = false;
  applyLanguage("en");
  await startAfterReload(null);
});

it("changes between left-to-right languages without a reload", async () => {
  render(<Workspace language="hi" />);

  screen.rerender(<Workspace language="de" />);

  expect(await screen.findByText("Suche")).toBeOnTheScreen();
  expect(adapters.reloadInDirection).not.toHaveBeenCalled();
});

it("shows a staff workspace in English after a German storefront", async () => {
  applyLanguage("de");

  render(<Workspace />);

  expect(await screen.findByText("Search")).toBeOnTheScreen();
});

it("reloads left to right before it shows a staff workspace", async () => {
  I18nManager.isRTL = true;

  render(<Workspace />);

  await waitFor(() => expect(adapters.reloadInDirection).toHaveBeenCalledWith(false));
  expect(screen.queryByText("Search")).toBeNull();
});

it("opens a pending route after the reload", async () => {
  usePendingRouteStore.setState({ route: { name: "Item", params: { itemId: "item-1" } } });
  render(<Workspace language="ar" />);
  await waitFor(() => expect(adapters.reloadInDirection).toHaveBeenCalledWith(true));
  screen.unmount();

  I18nManager.isRTL = true;
  resumeReload();
  render(<Workspace language="ar" />);

  expect(await screen.findByText("item-1")).toBeOnTheScreen();
});

it("does not repeat a reload that left the direction unchanged", async () => {
  await startAfterReload({ isRightToLeft: true, route: null });

  render(<Workspace language="ar" />);

  expect(await screen.findByText("بحث")).toBeOnTheScreen();
  expect(adapters.reloadInDirection).not.toHaveBeenCalled();
});

it("applies the language in the current direction if the reload fails", async () => {
  adapters.reloadInDirection.mockRejectedValueOnce(new Error("reload failed"));

  render(<Workspace language="ar" />);

  expect(await screen.findByText("بحث")).toBeOnTheScreen();
});
