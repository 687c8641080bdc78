import { screen } from "@testing-library/react-native";

import SegmentsScreen from "./SegmentsScreen";
import { buildPage } from "../../test/builders";
import { buildSegment } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

it.each([
  [{ maxOrderCount: 0 }, "Never ordered"],
  [{ minSpendMinor: 5000 }, "Spent £50.00 or more"],
  [{ categoryId: "category-1" }, "Bought Bakery"],
  [{ categoryId: "deleted-category" }, "Bought from one category"],
])("describes %j as %s", async (filters, expectedLabel) => {
  renderScreen(SegmentsScreen, {
    responses: {
      listSegments: buildPage([buildSegment({ filters })]),
      listCategories: buildPage([{ id: "category-1", name: "Bakery" }]),
    },
  });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
