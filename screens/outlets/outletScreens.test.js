import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { toast } from "sonner-native";

import OutletAreaScreen from "./OutletAreaScreen";
import OutletEditorScreen from "./OutletEditorScreen";
import OutletHoursScreen from "./OutletHoursScreen";
import OutletScreen from "./OutletScreen";
import OutletsScreen from "./OutletsScreen";
import { buildOutletDetail } from "../../test/accountBuilders";
import { buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse } from "../../test/stubApi";

const updateOutlet = jest.fn(({ body }) => buildOutletDetail(body));

function renderOutletScreen(Screen, { outletFields, storeFields } = {}) {
  renderScreen(Screen, {
    params: { outletId: "outlet-1" },
    store: buildStore(storeFields),
    responses: { listOutlets: buildPage([buildOutletDetail(outletFields)]), listMembers: buildPage([]), updateOutlet },
  });
}

async function submitForm() {
  fireEvent.press(screen.getByRole("button", { name: "Save changes" }));
  await waitFor(() => expect(toast.success).toHaveBeenCalled());
  return updateOutlet.mock.lastCall[0].body;
}

it("lists a marketplace's vendors with their commission", async () => {
  renderOutletScreen(OutletsScreen, { outletFields: { commissionRateBps: 1250 }, storeFields: { mode: "multi" } });

  expect(await screen.findByText("12.5% commission")).toBeOnTheScreen();
});

it("says why an outlet with open orders cannot be deactivated", async () => {
  updateOutlet.mockReturnValueOnce(buildErrorResponse(409, "outlet_has_open_orders", { openOrderCount: 2 }));
  renderOutletScreen(OutletScreen);

  fireEvent.press(await screen.findByRole("button", { name: "Deactivate Islington" }));
  fireEvent.press(await screen.findByRole("button", { name: "Deactivate" }));

  await waitFor(() => expect(toast.error.mock.lastCall[0]).toMatch(/Still open: 2/));
});

it("saves a typed commission in basis points", async () => {
  renderOutletScreen(OutletEditorScreen, { storeFields: { mode: "multi" } });

  fireEvent.changeText(await screen.findByLabelText("Commission"), "12,5");

  expect(await submitForm()).toMatchObject({ commissionRateBps: 1250 });
});

it("saves an edited address as typed", async () => {
  renderOutletScreen(OutletEditorScreen);

  fireEvent.changeText(await screen.findByLabelText("Street and number"), "2 Essex Road");

  expect(await submitForm()).toMatchObject({ address: "2 Essex Road" });
});

it("draws the typed radius on the map", async () => {
  renderOutletScreen(OutletAreaScreen);

  fireEvent.changeText(await screen.findByLabelText("Delivery radius"), "2.5");

  expect(screen.getByLabelText("Map").props.circle.radiusKm).toBe(2.5);
});

it("saves an empty fee as zero", async () => {
  renderOutletScreen(OutletAreaScreen, { outletFields: { deliveryFeeMinor: 250 } });

  fireEvent.changeText(await screen.findByLabelText("Delivery fee"), "");

  expect(await submitForm()).toMatchObject({ deliveryFeeMinor: 0 });
});

it("removes a closed date", async () => {
  renderOutletScreen(OutletHoursScreen, { outletFields: { closedDates: ["2098-12-25", "2099-12-25"] } });

  fireEvent.press(await screen.findByRole("button", { name: /^Remove .*2098/ }));

  expect(await submitForm()).toMatchObject({ closedDates: ["2099-12-25"] });
});

it("saves the turnaround of a round trip", async () => {
  renderOutletScreen(OutletHoursScreen, { storeFields: { fulfillmentType: "round_trip" } });

  fireEvent.changeText(await screen.findByLabelText("Turnaround"), "48");

  expect(await submitForm()).toMatchObject({ turnaroundHours: 48 });
});
