import { screen } from "@testing-library/react-native";

import AlertsScreen from "./AlertsScreen";
import definition from "../../api/openapi.json";
import { buildPage } from "../../test/builders";
import { buildAlert } from "../../test/chatBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

function renderAlerts(alerts, markAlertsRead = null) {
  renderScreen(AlertsScreen, { responses: { listAlerts: buildPage(alerts), markAlertsRead } });
}

it.each(definition.components.schemas.AlertKind.enum)("names the order in a %s alert", async (kind) => {
  renderAlerts([buildAlert({ kind })]);

  expect(await screen.findByText(/#1001/)).toBeOnTheScreen();
});

it("formats the amount of a failed refund", async () => {
  renderAlerts([buildAlert({ kind: "refund_failed", params: { amountMinor: 1843 } })]);

  expect(await screen.findByText("£18.43")).toBeOnTheScreen();
});

it("marks the newest alert as read", async () => {
  const markAlertsRead = jest.fn();

  renderAlerts([buildAlert({ id: "alert-2" }), buildAlert({ id: "alert-1" })], markAlertsRead);

  expect(await waitForRequestBody(markAlertsRead)).toEqual({ lastReadAlertId: "alert-2" });
});
