import { fireEvent, screen, within } from "@testing-library/react-native";

import CustomerAccountScreen from "./CustomerAccountScreen";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildProfile } from "../../test/storefrontBuilders";

it("saves the marketing opt-in", async () => {
  renderStorefrontScreen(CustomerAccountScreen, { responses: { updateProfile: ({ body }) => buildProfile(body) } });

  fireEvent.press(await screen.findByRole("switch", { checked: false }));

  expect(await screen.findByRole("switch", { checked: true, disabled: false })).toBeOnTheScreen();
});

it("shows no personal details after signing out", async () => {
  renderStorefrontScreen(CustomerAccountScreen, { responses: { endSession: null } });
  await screen.findByText("Maya Lin");

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  const alertSheet = await screen.findByLabelText("Sign out of this device?");
  fireEvent.press(within(alertSheet).getByRole("button", { name: "Sign out" }));
  await screen.findByRole("button", { name: "Sign in" });

  expect(screen.queryByText("Maya Lin")).toBeNull();
});
