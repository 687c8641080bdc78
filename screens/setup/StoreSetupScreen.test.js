import { fireEvent, screen } from "@testing-library/react-native";

import StoreSetupScreen from "./StoreSetupScreen";
import { renderScreen } from "../../test/renderScreen";

const renderSetup = () => renderScreen(StoreSetupScreen, { store: null, membership: null });

it("requires a store name", async () => {
  renderSetup();

  fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

it("keeps the typed name after going back a step", async () => {
  renderSetup();
  fireEvent.changeText(screen.getByLabelText("Store name"), "Corner Shop");
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
  await screen.findByText("What do you sell?");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByDisplayValue("Corner Shop")).toBeOnTheScreen();
});

it("moves on as soon as a business type is chosen", async () => {
  renderSetup();
  fireEvent.changeText(screen.getByLabelText("Store name"), "Corner Shop");
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  fireEvent.press(await screen.findByRole("radio", { name: "Grocery" }));

  expect(await screen.findByText("Where are you?")).toBeOnTheScreen();
});
