import { fireEvent, screen } from "@testing-library/react-native";

import LanguageSettingsScreen from "./LanguageSettingsScreen";
import { buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

function renderLanguageSettings() {
  const updateStore = jest.fn();
  const listLanguageCoverage = buildPage([
    { lang: "en", missingItemCount: 0 },
    { lang: "hi", missingItemCount: 3 },
  ]);
  const store = buildStore({ langs: ["en", "hi"] });
  renderScreen(LanguageSettingsScreen, {
    store,
    responses: { getCatalogSummary: { itemCount: 43 }, listLanguageCoverage, updateStore },
  });
  return updateStore;
}

it("enables a language found by its native name", async () => {
  const updateStore = renderLanguageSettings();
  fireEvent.press(await screen.findByRole("button", { name: "Add a language" }));
  fireEvent.changeText(await screen.findByLabelText("Search"), "deutsch");

  fireEvent.press(screen.getByRole("radio"));

  expect(await waitForRequestBody(updateStore)).toEqual({ langs: ["en", "hi", "de"] });
});

it("changes the default language after a confirmation", async () => {
  const updateStore = renderLanguageSettings();
  fireEvent.press(await screen.findByText("3 missing"));
  fireEvent.press(await screen.findByText("Make default"));
  await screen.findByText("Make Hindi the default?");

  fireEvent.press(screen.getByRole("button", { name: "Make default" }));

  expect(await waitForRequestBody(updateStore)).toEqual({ defaultLang: "hi" });
});

it("counts the items that have a name in a language", async () => {
  renderLanguageSettings();

  expect(await screen.findByText("40 of 43 names added")).toBeOnTheScreen();
});
