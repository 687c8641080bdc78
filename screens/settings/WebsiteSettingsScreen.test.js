import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import WebsiteSettingsScreen from "./WebsiteSettingsScreen";
import { buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const getStore = buildStore({ url: "https://shop.test/s/corner-shop", landingText: "", seoTitle: "", seoDesc: "" });

it("previews the landing text on the page and, with no description, in the search result", async () => {
  renderScreen(WebsiteSettingsScreen, { responses: { getStore } });

  fireEvent.changeText(await screen.findByLabelText("Landing page text"), "Fresh every morning");

  expect(screen.getAllByText("Fresh every morning")).toHaveLength(2);
});

it("saves the search title", async () => {
  const updateStore = jest.fn();
  renderScreen(WebsiteSettingsScreen, { responses: { getStore, updateStore } });

  fireEvent.changeText(await screen.findByLabelText("Search title"), "Groceries in Islington");
  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  expect((await waitForRequestBody(updateStore)).seoTitle).toBe("Groceries in Islington");
});

it("says that changes cannot be saved while offline", async () => {
  renderScreen(WebsiteSettingsScreen, { responses: { getStore } });
  await screen.findByLabelText("Search title");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You can’t make changes while offline.")).toBeOnTheScreen();
});
