import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import AddressEditorScreen from "./AddressEditorScreen";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildStorefront, buildStorefrontOutlet } from "../../test/storefrontBuilders";
import { buildErrorResponse } from "../../test/stubApi";

function renderEditor(responses) {
  renderStorefrontScreen(AddressEditorScreen, { params: { addressId: "address-1" }, responses });
}

it("warns when no outlet covers the pin", async () => {
  renderEditor({ getStorefront: buildStorefront({ outlets: [buildStorefrontOutlet({ coversAddress: false })] }) });

  expect(await screen.findByText("Outside delivery area")).toBeOnTheScreen();
});

it("keeps the typed line when saving fails", async () => {
  const updateAddress = jest.fn(() => buildErrorResponse(500, "unknown"));
  renderEditor({ updateAddress });
  fireEvent.changeText(await screen.findByLabelText("Street and number"), "5 Pine Street");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await waitFor(() => expect(updateAddress).toHaveBeenCalled());

  expect(screen.getByLabelText("Street and number")).toHaveDisplayValue("5 Pine Street");
});

it("asks before deleting", async () => {
  renderEditor();

  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  expect(await screen.findByText("Delete this address?")).toBeOnTheScreen();
});

it("shows the delivery radius until a new address has a place", async () => {
  renderStorefrontScreen(AddressEditorScreen, {});

  expect(await screen.findByText("5 km")).toBeOnTheScreen();
});
