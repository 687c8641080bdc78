import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { toast } from "sonner-native";

import BrandSettingsScreen from "./BrandSettingsScreen";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
// The image is never rendered, so its upload stays pending.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: () => ({ renderAsync: () => new Promise(() => {}) }) },
}));

it("saves the chosen palette", async () => {
  const updateStore = jest.fn();
  renderScreen(BrandSettingsScreen, { responses: { updateStore } });

  fireEvent.press(screen.getByRole("radio", { name: "Teal" }));
  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));

  expect((await waitForRequestBody(updateStore)).palette).toBe("teal");
});

it("locks the currency once the store has items", async () => {
  renderScreen(BrandSettingsScreen, { responses: { getDashboard: { hasItems: true } } });

  expect(await screen.findByText("The currency can’t change once the store has items.")).toBeOnTheScreen();
});

it("disables saving while the logo uploads", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "logo.png" }] });
  renderScreen(BrandSettingsScreen);

  fireEvent.press(screen.getByRole("button", { name: "Add logo" }));

  expect(await screen.findByRole("button", { name: "Save changes", disabled: true })).toBeOnTheScreen();
});

it("shows a toast when the gallery fails to open", async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error("no activity handles the intent"));
  renderScreen(BrandSettingsScreen);

  fireEvent.press(screen.getByRole("button", { name: "Add logo" }));

  await waitFor(() => expect(toast.error).toHaveBeenCalledTimes(1));
});
