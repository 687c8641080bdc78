import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import BrandSettingsScreen from "./BrandSettingsScreen";
import { renderScreen } from "../../test/renderScreen";

it("saves the chosen palette", async () => {
  const updateStore = jest.fn();
  renderScreen(BrandSettingsScreen, { responses: { updateStore } });

  fireEvent.press(screen.getByRole("radio", { name: "Teal" }));
  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  await waitFor(() => expect(updateStore.mock.lastCall[0].body.palette).toBe("teal"));
});

it("locks the currency once the store has items", async () => {
  renderScreen(BrandSettingsScreen, { responses: { getDashboard: { hasItems: true } } });

  expect(await screen.findByText("The currency can’t change once the store has items.")).toBeOnTheScreen();
});
