import { screen } from "@testing-library/react-native";

import ScheduleScreen from "./ScheduleScreen";
import { buildOrder, buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

it("names the trip of a round trip", async () => {
  const entry = buildOrder({
    kind: "collection",
    startsAt: "2027-01-08T10:00:00Z",
    endsAt: "2027-01-08T10:30:00Z",
    itemNames: ["Shirt"],
  });

  renderScreen(ScheduleScreen, {
    store: buildStore({ fulfillmentType: "round_trip" }),
    responses: { listScheduleEntries: buildPage([entry]) },
  });

  expect(await screen.findByText("Collection")).toBeOnTheScreen();
});
